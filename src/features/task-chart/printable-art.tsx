import type { ReactElement, Ref } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import type { IconName } from '@/core/pictures';
import type { Profile } from '@/core/profiles/profile';
import { PICTURES } from '@/ui/components/pictures';
import { AVATAR_DRAWINGS } from '@/ui/illustrations/drawings/avatars';
import { BRAND_COLORS, TINTS } from '@/ui/theme/palettes';

// Each drawing is one `Svg`, which can be captured. It has the light colours, as paper is white.

const AVATAR_SIZE = 80;
const TILE_SIZE = 44;
const TILE_RADIUS = 13;
const TILE_PADDING = 7;

export function PrintableAvatar({
  profile,
  ref,
}: {
  profile: Profile;
  ref: Ref<Svg>;
}): ReactElement {
  return (
    <Svg ref={ref} aria-hidden width={AVATAR_SIZE} height={AVATAR_SIZE} viewBox="-5 -5 110 110">
      <Circle cx={50} cy={50} r={55} fill={BRAND_COLORS.forest.light.card} />
      {AVATAR_DRAWINGS[profile.avatar]}
    </Svg>
  );
}

export function PrintablePicture({ name, ref }: { name: IconName; ref: Ref<Svg> }): ReactElement {
  const { icon: PictureIcon, tint } = PICTURES[name];
  const { background, foreground } = TINTS.light[tint];

  return (
    <Svg ref={ref} aria-hidden width={TILE_SIZE} height={TILE_SIZE}>
      <Rect width={TILE_SIZE} height={TILE_SIZE} rx={TILE_RADIUS} fill={background} />
      <G transform={`translate(${TILE_PADDING} ${TILE_PADDING})`}>
        <PictureIcon size={TILE_SIZE - 2 * TILE_PADDING} weight="duotone" color={foreground} />
      </G>
    </Svg>
  );
}
