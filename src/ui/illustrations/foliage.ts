import type { Point } from './shapes';

/** A quadratic curve from the pot to `tip`, in the mascot's 200 × 200 view box. */
interface Stem {
  baseX: number;
  tip: Point;
  /** The curve parameter, 0 to 1, of each pair of leaves. */
  pairPositions: readonly number[];
  leafScale: number;
  hasTipLeaf: boolean;
}

/** Path data with one path per colour, because every SVG element is a native view. */
export interface FoliagePaths {
  stems: string;
  leftLeaves: string;
  rightLeaves: string;
}

const BASE_Y = 132;
const LEAF_ANGLE_RAD = (58 * Math.PI) / 180;

/** The start point and two cubic curves of a leaf that points up from the origin. */
const LEAF_OUTLINE: readonly Point[] = [
  [0, 0],
  [-9, -7],
  [-9, -21],
  [0, -29],
  [9, -21],
  [9, -7],
  [0, 0],
];

function getControlPoint({ baseX, tip: [tipX, tipY] }: Stem): Point {
  return [baseX + (tipX - baseX) * 0.15, (BASE_Y + tipY) / 2];
}

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

/** Builds the leaf at curve parameter `position`, rotated `offsetRad` from the stem's tangent. */
function buildLeafPath(stem: Stem, position: number, offsetRad: number): string {
  const controlPoint = getControlPoint(stem);
  const tangentStart = interpolatePoint([stem.baseX, BASE_Y], controlPoint, position);
  const tangentEnd = interpolatePoint(controlPoint, stem.tip, position);
  const [originX, originY] = interpolatePoint(tangentStart, tangentEnd, position);

  const tangentRad = Math.atan2(tangentEnd[0] - tangentStart[0], tangentStart[1] - tangentEnd[1]);
  const scale = stem.leafScale * (1 - 0.24 * position);
  const cos = Math.cos(tangentRad + offsetRad) * scale;
  const sin = Math.sin(tangentRad + offsetRad) * scale;

  const [startPoint, ...curvePoints] = LEAF_OUTLINE.map(
    ([x, y]) =>
      `${(originX + x * cos - y * sin).toFixed(1)} ${(originY + x * sin + y * cos).toFixed(1)}`,
  );
  return `M${startPoint}C${curvePoints.join(' ')}Z`;
}

function buildSideLeafPaths(stems: readonly Stem[], offsetRad: number): string[] {
  return stems.flatMap((stem) =>
    stem.pairPositions.map((position) => buildLeafPath(stem, position, offsetRad)),
  );
}

function buildStemPath(stem: Stem): string {
  return `M${stem.baseX} ${BASE_Y}Q${getControlPoint(stem).join(' ')} ${stem.tip.join(' ')}`;
}

function buildFoliagePaths(stems: readonly Stem[]): FoliagePaths {
  const tipLeaves = stems
    .filter((stem) => stem.hasTipLeaf)
    .map((stem) => buildLeafPath(stem, 1, 0));
  return {
    stems: stems.map(buildStemPath).join(''),
    leftLeaves: [...buildSideLeafPaths(stems, -LEAF_ANGLE_RAD), ...tipLeaves].join(''),
    rightLeaves: buildSideLeafPaths(stems, LEAF_ANGLE_RAD).join(''),
  };
}

const DEFAULT_STEM = {
  baseX: 100,
  pairPositions: [0.36, 0.65, 0.94],
  leafScale: 0.865,
  hasTipLeaf: true,
};

export const SPROUT = buildFoliagePaths([
  { baseX: 100, tip: [100, 102], pairPositions: [0.96], leafScale: 1.3, hasTipLeaf: false },
]);

export const SHORT_STEM = buildFoliagePaths([{ ...DEFAULT_STEM, tip: [102, 66] }]);

export const TALL_STEM = buildFoliagePaths([
  { ...DEFAULT_STEM, tip: [101, 36], pairPositions: [0.36, 0.553, 0.747, 0.94] },
]);

export const SIDE_STEMS = buildFoliagePaths([
  { ...DEFAULT_STEM, baseX: 88, tip: [52, 70] },
  { ...DEFAULT_STEM, baseX: 112, tip: [149, 66] },
]);
