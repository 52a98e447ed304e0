import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/components/text';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { playHaptic } from '@/ui/motion/haptics';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  disabled?: boolean;
}

export function Keypad({
  value,
  maxLength,
  onChange,
  disabled = false,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  const keyStyle = {
    width: 76,
    height: isShort ? 48 : 76,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const columnGap = isShort ? 'sm' : 'xl';

  function changeValue(nextValue: string): void {
    if (nextValue.length <= maxLength) {
      playHaptic('selection');
      onChange(nextValue);
    }
  }

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={disabled}
        onPress={() => changeValue(value + digit)}
        style={[keyStyle, { backgroundColor: colors.muted }]}
      >
        <Text variant={isShort ? 'headline' : 'title'} maxFontSizeMultiplier={1.2}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap={isShort ? 'xs' : 'md'} align="center">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits.join('')} gap={columnGap}>
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap={columnGap}>
        <View style={keyStyle} />
        {renderDigit('0')}
        <Touchable
          aria-label="Delete last digit"
          disabled={disabled}
          onPress={() => changeValue(value.slice(0, -1))}
          style={keyStyle}
        >
          <BackspaceIcon size={28} color={colors.text} />
        </Touchable>
      </Row>
    </Column>
  );
}
