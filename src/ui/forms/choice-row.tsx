import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/ui/components/list-row';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

export interface ChoiceState {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function ChoiceMark({ role, isSelected }: ChoiceState): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.mark, styles[role], isSelected && styles.selected]}>
      {isSelected && <CheckIcon size={14} weight="bold" color={colors.onPrimary} />}
    </View>
  );
}

interface ChoiceRowProps extends ChoiceState, Omit<ListRowProps, 'accessory'> {
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({
  role,
  isSelected,
  onPress,
  disabled,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} disabled={disabled} onPress={onPress}>
      <ListRow {...rowProps} accessory={<ChoiceMark role={role} isSelected={isSelected} />} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: 7 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
