import type { ReactElement } from 'react';

import { artColors } from './palette';
import { Dots, type Point } from './shapes';

const FIELD_WIDTH = 1800;

// Multiples of this ratio modulo 1 are evenly spread, and equal on every render.
const GOLDEN_RATIO = 1.618034;

interface StarFieldProps {
  top: number;
  height: number;
  starCount: number;
}

/** Small stars across the night sky of a `SceneCanvas`. */
export function StarField({ top, height, starCount }: StarFieldProps): ReactElement {
  const centers = Array.from({ length: starCount }, (_, index): Point => [
    Math.round((index / starCount - 0.5) * FIELD_WIDTH),
    Math.round(top + ((index * index * GOLDEN_RATIO) % 1) * height),
  ]);
  return <Dots centers={centers} rx={1.1} fill={artColors.grey} />;
}
