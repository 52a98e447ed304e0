import type { Icon } from 'phosphor-react-native';
import { memo, type ReactElement } from 'react';

import { Column } from '@/ui/layout/stacks';
import { getTint, type TintName, useTheme } from '@/ui/theme/theme';
import { sizes } from '@/ui/theme/tokens';

export interface IconTileProps {
  icon: Icon;
  tint?: TintName;
  size?: number;
  /** For a tile that lies on a tint. */
  isOnTint?: boolean;
}

export const IconTile = memo(function IconTile({
  icon: TileIcon,
  tint = 'primary',
  size = sizes.control,
  isOnTint = false,
}: IconTileProps): ReactElement {
  const theme = useTheme();
  const { background, foreground } = getTint(theme, tint);
  const backgroundColor = isOnTint ? theme.colors.tintInset : background;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <TileIcon size={Math.round(size * 0.56)} weight="duotone" color={foreground} />
    </Column>
  );
});
