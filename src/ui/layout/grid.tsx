import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

import { useScreenSize } from './dimensions';
import { Row } from './stacks';

interface GridProps {
  /** The narrowest cell at the default text size. Wider screens gain columns. */
  minCellWidth: number;
  maxColumnCount?: number;
  children: ReactNode;
}

/** Equal cells across the content width. A child with `flexGrow: 1` fills its row's height. */
export function Grid({
  minCellWidth,
  maxColumnCount = Infinity,
  children,
}: GridProps): ReactElement {
  const { contentWidth } = useScreenSize();
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (contentWidth + spacing.sm) / (minCellWidth * Math.max(1, fontScale) + spacing.sm),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  const cellWidth = (contentWidth + spacing.sm) / columnCount - spacing.sm;
  // A cell starts 1 pt narrower and grows, so that pixel rounding cannot wrap a row's last cell.
  const cellStyle = { width: cellWidth - 1, maxWidth: cellWidth, flexGrow: 1 };

  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
