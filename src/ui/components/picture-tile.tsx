import type { ReactElement } from 'react';

import type { IconName } from '@/core/pictures';

import { IconTile, type IconTileProps } from './icon-tile';
import { PICTURES } from './pictures';

interface PictureTileProps extends Pick<IconTileProps, 'size' | 'isOnTint'> {
  name: IconName;
}

/** The icon of a task or a reward. */
export function PictureTile({ name, ...props }: PictureTileProps): ReactElement {
  const { icon, tint } = PICTURES[name];
  return <IconTile {...props} icon={icon} tint={tint} />;
}
