import { type Manifest, MAX_PAGE_ROW_COUNT } from './backup-format';

/**
 * Receives the completed `fraction` (0 to 1) after each page and photo. The work waits for the
 * returned promise, which lets the caller yield to the UI. A rejection cancels the work.
 */
export type ProgressListener = (fraction: number) => Promise<void>;

export type CompleteStep = () => Promise<void>;

/** Counts one step for each page of rows and one for each photo. */
export function createStepCounter(
  manifest: Manifest,
  photoCount: number,
  onProgress: ProgressListener,
): CompleteStep {
  const stepCount = Object.values(manifest.rowCounts).reduce(
    (total, rowCount) => total + Math.ceil(rowCount / MAX_PAGE_ROW_COUNT),
    photoCount,
  );
  let completedStepCount = 0;

  return () => {
    completedStepCount += 1;
    return onProgress(Math.min(1, completedStepCount / stepCount));
  };
}
