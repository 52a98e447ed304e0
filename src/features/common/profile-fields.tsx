import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { AVATAR_NAMES, COLOUR_NAMES } from '@/core/pictures';
import { PROFILE_NAME_MAX_LENGTH, type ProfileInput } from '@/core/profiles/profile-schema';
import { Avatar } from '@/ui/components/avatar';
import { Field } from '@/ui/forms/field';
import { FormTextField } from '@/ui/forms/form-fields';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, sizes, spacing } from '@/ui/theme/tokens';

/** The name, avatar and colour of a profile form. */
export function ProfileFields({ control }: { control: Control<ProfileInput> }): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const { contentWidth } = useScreenSize();
  const { field: avatarField } = useController({ control, name: 'avatar' });
  const { field: colourField } = useController({ control, name: 'colour' });
  const avatarsPerRow = contentWidth > 520 ? AVATAR_NAMES.length : AVATAR_NAMES.length / 2;
  const avatarSize = Math.floor(contentWidth / avatarsPerRow) - spacing.md;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="First name or nickname"
        characterLimit={PROFILE_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label="Picture">
        <Row
          wrap
          justify="space-between"
          role="radiogroup"
          aria-label="Picture"
          style={styles.avatars}
        >
          {AVATAR_NAMES.map((avatar) => (
            <Touchable
              key={avatar}
              role="radio"
              aria-label={avatar}
              aria-checked={avatar === avatarField.value}
              onPress={() => avatarField.onChange(avatar)}
              style={[styles.avatar, avatar === avatarField.value && styles.selectedAvatar]}
            >
              <Avatar profile={{ avatar, colour: colourField.value }} size={avatarSize} />
            </Touchable>
          ))}
        </Row>
      </Field>
      <Field label="Colour">
        <Row justify="space-between" role="radiogroup" aria-label="Colour">
          {COLOUR_NAMES.map((colour) => {
            const { background, foreground } = tints[colour];
            const isSelected = colour === colourField.value;
            return (
              <Touchable
                key={colour}
                role="radio"
                aria-label={colour}
                aria-checked={isSelected}
                onPress={() => colourField.onChange(colour)}
                style={[
                  styles.swatch,
                  {
                    backgroundColor: background,
                    borderColor: isSelected ? foreground : background,
                  },
                ]}
              >
                {isSelected ? (
                  <CheckIcon size={20} weight="bold" color={foreground} />
                ) : (
                  <View style={[styles.swatchDot, { backgroundColor: foreground }]} />
                )}
              </Touchable>
            );
          })}
        </Row>
      </Field>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatars: { rowGap: spacing.xxs },
  avatar: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.pill },
  selectedAvatar: { borderColor: colors.primary },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '14.5%',
    minWidth: sizes.control,
    height: sizes.control,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  swatchDot: { width: 14, height: 14, borderRadius: radius.pill, opacity: 0.6 },
}));
