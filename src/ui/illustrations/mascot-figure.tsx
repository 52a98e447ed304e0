import type { ReactElement, ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme/theme';

import { type FoliagePaths, SHORT_STEM, SIDE_STEMS, SPROUT, TALL_STEM } from './foliage';
import { artColors, foliageColors, type FoliageTone } from './palette';
import { DotPair, Dots, type Point, Stroke } from './shapes';

export type MascotStage = 1 | 2 | 3 | 4;
export type MascotMood = 'happy' | 'asleep' | 'cheering' | 'curious';

const CENTER_STEMS: Record<MascotStage, FoliagePaths> = {
  1: SPROUT,
  2: SHORT_STEM,
  3: TALL_STEM,
  4: TALL_STEM,
};

const FLOWER_CENTERS: Point[] = [
  [42, 57],
  [101, 18],
  [159, 53],
];

const PETAL_COUNT = 5;
const PETAL_CENTERS = FLOWER_CENTERS.flatMap(([x, y]) =>
  Array.from({ length: PETAL_COUNT }, (_, index): Point => {
    const angleRad = (2 * Math.PI * index) / PETAL_COUNT;
    return [x + 5 * Math.sin(angleRad), y - 5 * Math.cos(angleRad)];
  }),
);

const FACES: Record<MascotMood, ReactElement> = {
  happy: (
    <>
      <DotPair cx={100} cy={162} offset={14} rx={3.6} fill={artColors.ink} />
      <Stroke d="M94 170q6 6 12 0" color={artColors.ink} width={2.6} />
    </>
  ),
  asleep: (
    <Stroke
      d="M80 162q5 5 10 0M110 162q5 5 10 0M94 170q6 6 12 0"
      color={artColors.ink}
      width={2.6}
    />
  ),
  cheering: (
    <>
      <Stroke d="M80 163q5-7 10 0M110 163q5-7 10 0" color={artColors.ink} width={2.8} />
      <Path d="M93 168h14q2 0 2 2c-1 13-17 13-18 0q0-2 2-2Z" fill={artColors.ink} />
      <Path d="M94.5 177q5.5-5 11 0-5.5 4.5-11 0Z" fill={artColors.coral} />
    </>
  ),
  curious: (
    <>
      <DotPair cx={103} cy={162} offset={14} rx={4.6} fill={artColors.ink} />
      <DotPair cx={104.4} cy={160.6} offset={14} rx={1.5} fill={artColors.white} />
      <Ellipse cx={103} cy={173} rx={3.2} ry={3} fill={artColors.ink} />
    </>
  ),
};

interface FoliageProps {
  paths: FoliagePaths;
  stemColor: string;
  leafColors: { left: string; right: string };
}

function Foliage({ paths, stemColor, leafColors }: FoliageProps): ReactElement {
  return (
    <>
      <Stroke d={paths.stems} color={stemColor} width={3.2} />
      <Path d={paths.leftLeaves} fill={leafColors.left} />
      <Path d={paths.rightLeaves} fill={leafColors.right} />
    </>
  );
}

interface MascotFigureProps {
  stage: MascotStage;
  mood: MascotMood;
  /** Positions the centre of the pot's base. */
  transform: string;
  /** Defaults to the tone for the page colour of the current scheme. */
  tone?: FoliageTone;
  /** Accessories, in the mascot's 200 × 200 coordinates. */
  children?: ReactNode;
}

/** The mascot as an SVG group, for use inside a canvas. */
export function MascotFigure({
  stage,
  mood,
  transform,
  tone,
  children,
}: MascotFigureProps): ReactElement {
  const { scheme } = useTheme();
  const { stem, side, center } = foliageColors[tone ?? (scheme === 'dark' ? 'bright' : 'deep')];

  return (
    <G transform={`${transform} translate(-100 -194)`}>
      {stage >= 3 && <Foliage paths={SIDE_STEMS} stemColor={stem} leafColors={side} />}
      <Foliage paths={CENTER_STEMS[stage]} stemColor={stem} leafColors={center} />
      {stage === 4 && (
        <>
          <Dots centers={PETAL_CENTERS} rx={3.8} fill={artColors.lilac} />
          <Dots centers={FLOWER_CENTERS} rx={2.8} fill={artColors.yellow} />
        </>
      )}
      <Path d="M63 142h74l-7 42a12 12 0 0 1-12 10H82a12 12 0 0 1-12-10Z" fill={artColors.pot} />
      <Path d="M63 142h74l-1.2 7H64.2Z" fill={artColors.potShadow} />
      <Rect x={57} y={127} width={86} height={18} rx={8} fill={artColors.potRim} />
      <DotPair cx={100} cy={171} offset={22} rx={5} ry={3.2} fill={artColors.potCheek} />
      {FACES[mood]}
      {children}
    </G>
  );
}
