import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ICON_GROUPS, type IconName } from '@/core/pictures';
import { PictureTile } from '@/ui/components/picture-tile';
import { PICTURES } from '@/ui/components/pictures';
import { Text } from '@/ui/components/text';
import { Field } from '@/ui/forms/field';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { Sheet } from '@/ui/overlays/sheet';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

const GROUPS = [
  { label: 'Looking after myself', names: ICON_GROUPS.selfCare },
  { label: 'Around the home', names: ICON_GROUPS.home },
  { label: 'Food', names: ICON_GROUPS.food },
  { label: 'School and hobbies', names: ICON_GROUPS.learning },
  { label: 'Pets and outdoors', names: ICON_GROUPS.outdoors },
  { label: 'Fun and family', names: ICON_GROUPS.fun },
];

interface IconFieldProps {
  value: IconName;
  onChange: (value: IconName) => void;
}

function IconGrid({
  names,
  value,
  onChange,
}: IconFieldProps & { names: readonly IconName[] }): ReactElement {
  const styles = useStyles();
  const { contentWidth } = useScreenSize();
  const iconsPerRow = contentWidth > 560 ? names.length : names.length / 2;
  const tileSize = Math.floor(contentWidth / iconsPerRow) - spacing.sm;

  return (
    <Row wrap justify="space-between" style={styles.grid}>
      {names.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={PICTURES[name].label}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.option, name === value && styles.selectedOption]}
        >
          <PictureTile name={name} size={tileSize} />
        </Touchable>
      ))}
    </Row>
  );
}

/** The large picture at the top of an editor, which opens the icon picker. */
export function IconField({ value, onChange }: IconFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectIcon(name: IconName): void {
    onChange(name);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`Change the picture, now ${PICTURES[value].label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.preview}
      >
        <View>
          <PictureTile name={value} size={84} />
          <View style={styles.editMark}>
            <PencilSimpleIcon size={15} weight="bold" color={colors.onPrimary} />
          </View>
        </View>
        <Text variant="label" color="primary">
          Change the picture
        </Text>
      </Touchable>
      {isPickerOpen && (
        <Sheet
          title="Choose a picture"
          caption="Young children go by the picture"
          onClose={() => setIsPickerOpen(false)}
        >
          {GROUPS.map(({ label, names }) => (
            <Field key={label} label={label}>
              <IconGrid names={names} value={value} onChange={selectIcon} />
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  editMark: {
    position: 'absolute',
    right: -10,
    bottom: -6,
    padding: 7,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  grid: { rowGap: spacing.xxs },
  option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card + 2 },
  selectedOption: { borderColor: colors.primary },
}));
