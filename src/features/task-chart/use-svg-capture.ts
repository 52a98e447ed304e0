import { type RefCallback, useState } from 'react';
import type Svg from 'react-native-svg';

import { withTimeout } from '@/core/time/timeout';

const CAPTURE_TIMEOUT_MS = 3000;

export interface SvgCapture {
  /** Returns the `ref` that registers an `Svg` under `id` while it is mounted. */
  registerSvg: (id: string) => RefCallback<Svg>;
  /** Returns a base64 PNG by id. A drawing that fails is left out, so the chart still prints. */
  captureImages: () => Promise<Map<string, string>>;
}

function captureImage(svg: Svg): Promise<string> {
  // Android never calls back for a view that it has not drawn.
  return withTimeout(new Promise<string>((resolve) => svg.toDataURL(resolve)), CAPTURE_TIMEOUT_MS);
}

/** Turns drawings on the screen into images, so that print needs no second copy of them. */
export function useSvgCapture(): SvgCapture {
  const [svgsById] = useState(() => new Map<string, Svg>());

  return {
    registerSvg: (id) => (svg) => {
      if (svg) {
        svgsById.set(id, svg);
      } else {
        svgsById.delete(id);
      }
    },
    async captureImages() {
      const results = await Promise.allSettled(
        [...svgsById].map(async ([id, svg]) => [id, await captureImage(svg)] as const),
      );
      return new Map(
        results.filter((result) => result.status === 'fulfilled').map(({ value }) => value),
      );
    },
  };
}
