import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import type { ColorRole } from '@/ui/theme/palettes';
import { useTheme } from '@/ui/theme/theme';
import { sizes } from '@/ui/theme/tokens';

import { Text } from './text';

export interface ListRowProps {
  title: string;
  titleColor?: ColorRole;
  caption?: string;
  maxCaptionLineCount?: number;
  leading?: ReactNode;
  /** Moves under the text when the system text size is large. */
  trailing?: ReactNode;
  /** A small mark or switch that always stays at the end of the row. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  caption,
  maxCaptionLineCount,
  leading,
  trailing,
  accessory,
}: ListRowProps): ReactElement {
  const { hasLargeText } = useScreenSize();

  return (
    <Row gap="sm" style={styles.row}>
      {leading}
      <Column fill gap="xs">
        <Column>
          <Text variant="rowTitle" color={titleColor}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="textSecondary" numberOfLines={maxCaptionLineCount}>
              {caption}
            </Text>
          )}
        </Column>
        {hasLargeText && trailing && <Row>{trailing}</Row>}
      </Column>
      {!hasLargeText && trailing}
      {accessory}
    </Row>
  );
}

interface ButtonRowProps extends ListRowProps {
  onPress: () => void;
  disabled?: boolean;
}

/** A row that opens something. It ends in a caret unless it has `trailing` content. */
export function ButtonRow({ onPress, disabled, ...rowProps }: ButtonRowProps): ReactElement {
  const { colors } = useTheme();
  const caret = !rowProps.trailing && (
    <CaretRightIcon size={18} weight="bold" color={colors.textSecondary} />
  );

  return (
    <Touchable onPress={onPress} disabled={disabled}>
      <ListRow accessory={caret} {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: 11 },
});
