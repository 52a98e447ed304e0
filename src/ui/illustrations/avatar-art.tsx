import { memo, type ReactElement } from 'react';

import type { AvatarName } from '@/core/pictures';

import { SquareCanvas } from './art-canvas';
import { AVATAR_DRAWINGS } from './drawings/avatars';

interface AvatarArtProps {
  name: AvatarName;
  size: number;
}

export const AvatarArt = memo(function AvatarArt({ name, size }: AvatarArtProps): ReactElement {
  return (
    <SquareCanvas size={size} viewBoxSize={100}>
      {AVATAR_DRAWINGS[name]}
    </SquareCanvas>
  );
});
