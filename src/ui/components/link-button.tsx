import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/ui/motion/touchable';
import type { ColorRole } from '@/ui/theme/palettes';
import type { TintName } from '@/ui/theme/theme';
import { sizes, typography } from '@/ui/theme/tokens';

import { Text } from './text';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface LinkButtonProps extends LabelledAction {
  color?: ColorRole;
  tint?: TintName;
  /** Sets the button apart from text of the same colour. */
  isUnderlined?: boolean;
}

/** A text button that takes one line's height in the layout and keeps a full-size touch target. */
export function LinkButton({
  label,
  onPress,
  color = 'primary',
  tint,
  isUnderlined,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="label" color={color} tint={tint} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.control,
    minHeight: sizes.control,
    marginVertical: (typography.heading.lineHeight - sizes.control) / 2,
  },
  underlined: { textDecorationLine: 'underline' },
});
