import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { artColors } from './palette';

export type Point = readonly [x: number, y: number];

interface StrokeProps {
  d: string;
  color: string;
  width: number;
}

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface RoundedPathProps {
  d: string;
  fill: string;
  radius?: number;
}

/** A filled path, outset by `radius` so that its corners are round. */
export function RoundedPath({ d, fill, radius = 2 }: RoundedPathProps): ReactElement {
  return <Path d={d} fill={fill} stroke={fill} strokeWidth={radius * 2} strokeLinejoin="round" />;
}

interface DotsProps {
  centers: readonly Point[];
  rx: number;
  ry?: number;
  fill: string;
}

/** Equal circles or ellipses in one path, because every SVG element is a native view. */
export function Dots({ centers, rx, ry = rx, fill }: DotsProps): ReactElement {
  const arc = `a${rx} ${ry} 0 1 0`;
  const subpaths = centers.map(([x, y]) => `M${x - rx} ${y}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0Z`);
  return <Path d={subpaths.join('')} fill={fill} />;
}

interface DotPairProps extends Omit<DotsProps, 'centers'> {
  cx: number;
  cy: number;
  /** The distance of each dot from `cx`. */
  offset: number;
}

/** Two dots mirrored about `cx`, such as eyes, cheeks or ears. */
export function DotPair({ cx, cy, offset, ...dotProps }: DotPairProps): ReactElement {
  const centers = [cx - offset, cx + offset].map((x): Point => [x, cy]);
  return <Dots centers={centers} {...dotProps} />;
}

interface SparkleProps {
  cx: number;
  cy: number;
  r: number;
  fill?: string;
}

/** A four-pointed star. */
export function Sparkle({ cx, cy, r, fill = artColors.yellow }: SparkleProps): ReactElement {
  const outline = `q0 ${r} ${r} ${r} ${-r} 0 ${-r} ${r} 0 ${-r} ${-r} ${-r} ${r} 0 ${r} ${-r}`;
  return <RoundedPath d={`M${cx} ${cy - r}${outline}Z`} fill={fill} radius={0.7} />;
}

/** The shapes below are centred on the origin, and `transform` positions them. */
export interface TransformProps {
  transform: string;
}

interface FilledShapeProps extends TransformProps {
  fill: string;
}

export function Cloud({ transform, fill }: FilledShapeProps): ReactElement {
  return (
    <Path
      d="M-25 15a10 10 0 0 1-2-19.800A13.5 13.5 0 0 1-2-9a12 12 0 0 1 20 4h7a10 10 0 0 1 0 20Z"
      fill={fill}
      transform={transform}
    />
  );
}

export function Heart({ transform, fill }: FilledShapeProps): ReactElement {
  return (
    <Path
      d="M0-5C3-12 12-10 12-2 12 4 4 9 1 10.700a2 2 0 0 1-2 0C-4 9-12 4-12-2-12-10-3-12 0-5Z"
      fill={fill}
      transform={transform}
    />
  );
}

export function Star({ transform, fill }: FilledShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <RoundedPath
        d="M0-10 2.9-4 9.5-3.1 4.8 1.5 5.9 8.1 0 5-5.9 8.1-4.8 1.5-9.5-3.1-2.9-4Z"
        fill={fill}
        radius={1.4}
      />
    </G>
  );
}

export function Moon({ transform }: TransformProps): ReactElement {
  return (
    <G transform={transform}>
      <RoundedPath
        d="M-3-19A19 19 0 1 0 18 6 16.5 16.5 0 0 1-3-19Z"
        fill={artColors.yellow}
        radius={1}
      />
    </G>
  );
}

export function Sun({ transform }: TransformProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={13} fill={artColors.yellow} />
      <Stroke
        d="M0-19v-4M0 19v4M-19 0h-4M19 0h4M13.4-13.400l3-3M-13.4-13.400l-3-3M13.4 13.400l3 3M-13.4 13.400l-3 3"
        color={artColors.yellow}
        width={3.4}
      />
    </G>
  );
}

/** A coin with clock hands, which represents earned minutes. */
export function Coin({ transform }: TransformProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={10} fill={artColors.yellowLight} stroke={artColors.yellow} strokeWidth={4} />
      <Stroke d="M0-4.500V0l3.2 2.2" color={artColors.yellowDark} width={2.2} />
    </G>
  );
}

export function Pencil({ transform }: TransformProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-5.5-22v-5a4 4 0 0 1 4-4h3a4 4 0 0 1 4 4v5Z" fill={artColors.coral} />
      <Path d="M-5.5-22h11v40L0 30-5.5 18Z" fill={artColors.sand} />
      <Path d="M-5.5-19h11v37h-11Z" fill={artColors.yellow} />
      <Path d="M1.5-19h4v37h-4Z" fill={artColors.yellowDark} />
      <Path d="M-2.3 25h4.600L0 31Z" fill={artColors.slate} />
    </G>
  );
}
