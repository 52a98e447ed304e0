import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Waits until fonts and images have loaded, finite animations have ended and the DOM is constant. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    function isBusy() {
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
      const isLoadingImage = [...document.images].some((image) => !image.complete);
      const isSkeletonDelayed = document.querySelector('[aria-label=Loading]:empty') !== null;
      return (
        isAnimating || isLoadingImage || isSkeletonDelayed || document.fonts.status === 'loading'
      );
    }

    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = isBusy() ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
