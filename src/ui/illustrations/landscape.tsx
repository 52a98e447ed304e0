import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme/theme';

import { SCENE_HALF_WIDTH } from './art-canvas';
import { artColors, sceneColors } from './palette';
import { Dots, type Point, RoundedPath, Stroke } from './shapes';

/** Closes a ridge that starts `startHeight` above the bottom left corner of the scene. */
function buildHillPath(startHeight: number, ridge: string): string {
  return `M${-SCENE_HALF_WIDTH} 0v${-startHeight}${ridge}H${SCENE_HALF_WIDTH}V0Z`;
}

const FAR_HILL = buildHillPath(
  120,
  'S-1300-146-1100-146-850-110-720-110-600-142-500-142-380-112-310-112-200-143-125-143 10-113 95-113 210-148 300-148 450-112 560-112 740-144 880-144 1200-112 1400-112',
);
const MIDDLE_HILL = buildHillPath(
  96,
  'S-1250-80-1080-80-900-108-760-108-570-84-460-84-280-113-180-113-10-88 70-88 170-95 240-95 330-84 400-84 540-108 660-108 900-82 1100-82',
);
const NEAR_HILL = buildHillPath(
  50,
  'S-1250-66-1100-66-900-40-780-40-620-64-510-64-350-36-270-36-120-70 0-70 190-40 280-40 420-62 520-62 700-38 820-38 1100-64 1300-64',
);

const SHRUB_BASES: Point[] = [
  [-420, -24],
  [-290, -62],
  [-146, -26],
  [122, -72],
  [146, -30],
  [330, -56],
  [450, -22],
];
const TREE_BASES: Point[] = [
  [-470, -78],
  [-340, -92],
  [-306, -98],
  [270, -86],
  [430, -78],
];
const TREE_CROWNS = TREE_BASES.map(([x, y]): Point => [x, y - 30]);

/** Repeats the relative path data `outline` at each of `origins`, in one path. */
function repeatOutline(outline: string, origins: Point[]): string {
  return origins.map(([x, y]) => `M${x} ${y}${outline}`).join('');
}

/** The hills, house and plants at the bottom of a `SceneCanvas`. */
export function Landscape(): ReactElement {
  const colors = sceneColors[useTheme().scheme];

  return (
    <>
      <Path d={FAR_HILL} fill={colors.farHill} />
      <Path d={MIDDLE_HILL} fill={colors.middleHill} />
      <G transform="translate(-126 -102)">
        <Rect x={-22} y={-34} width={44} height={34} rx={3} fill={colors.wall} />
        <RoundedPath d="M-29-32 0-56 29-32Z" fill={colors.roof} />
        <Path d="M-14 0v-15a5.5 5.5 0 0 1 11 0V0Z" fill={colors.door} />
        <Rect x={4} y={-22} width={11} height={11} rx={3} fill={artColors.yellow} />
      </G>
      <Dots centers={TREE_CROWNS} rx={14} ry={19} fill={colors.shrub} />
      <Stroke d={repeatOutline('v-30m0 12 6-6', TREE_BASES)} color={colors.shrubCenter} width={3} />
      <Path d={NEAR_HILL} fill={colors.nearHill} />
      <Path
        d={repeatOutline('c-8-7-8-19 0-27 8 8 8 20 0 27Z', SHRUB_BASES)}
        fill={colors.shrubCenter}
      />
      <Path
        d={repeatOutline(
          'c-10 0-14-9-13-19 7 2 11 6 13 11 2-5 6-9 13-11 1 10-3 19-13 19Z',
          SHRUB_BASES,
        )}
        fill={colors.shrub}
      />
    </>
  );
}
