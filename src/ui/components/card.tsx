import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, getTint, type TintName, useTheme } from '@/ui/theme/theme';
import { radius, shadows, spacing } from '@/ui/theme/tokens';

interface CardProps extends ViewProps {
  tint?: TintName;
}

export function Card({ tint, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const surface = tint ? { backgroundColor: getTint(theme, tint).background } : styles.outlined;
  return <View {...props} style={[styles.card, surface, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: 0, paddingHorizontal: 14 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
