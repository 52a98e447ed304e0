import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_PT = 44;
const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'slider',
  'textbox',
] as const;

function locateControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((union, locator) =>
    union.or(locator),
  );
}

function findUnnamedControls(page: Page): Promise<string[]> {
  return locateControls(page, /^$/).evaluateAll((controls) =>
    controls.map((control) => `Unnamed control: ${control.outerHTML.slice(0, 120)}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return locateControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        // A closing sheet can be removed between the query and this callback.
        .filter(({ isConnected }) => isConnected)
        // The offset size excludes the transform of a pressed control.
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `Small target: "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`,
        ),
    MIN_TARGET_SIZE_PT,
  );
}

function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInHorizontalScroller({ parentElement }: Element): boolean {
      if (!parentElement) {
        return false;
      }
      const { overflowX, overflowY } = getComputedStyle(parentElement);
      return (
        (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScroller(parentElement)
      );
    }

    /** An empty shape that its parent crops, such as the circle behind the mascot. */
    function isClippedDecoration(element: Element): boolean {
      return (
        !element.hasChildNodes() &&
        getComputedStyle(element).position === 'absolute' &&
        element.parentElement !== null &&
        getComputedStyle(element.parentElement).overflow === 'hidden'
      );
    }

    function getOverflowPx(element: Element): number {
      const { left, right } = element.getBoundingClientRect();
      // Text that cannot wrap extends past its own element.
      const isUnclippedLeaf =
        element.childElementCount === 0 && getComputedStyle(element).overflowX === 'visible';
      const contentRight = isUnclippedLeaf ? left + element.scrollWidth : right;
      return Math.floor(Math.max(-left, Math.max(right, contentRight) - window.innerWidth));
    }

    return [...document.body.querySelectorAll(':not(svg *)')]
      .filter((element) => !element.closest('[aria-hidden="true"]') && element.checkVisibility())
      .filter((element) => getOverflowPx(element) > 0)
      .filter((element) => !isInHorizontalScroller(element) && !isClippedDecoration(element))
      .map(
        (element) =>
          `Horizontal overflow: <${element.localName}> "${element.textContent.slice(0, 40)}" by ${getOverflowPx(element)} px`,
      );
  });
}

/** Describes each horizontal overflow, unnamed control and small target on the current screen. */
export async function findLayoutViolations(page: Page): Promise<string[]> {
  const checks = [findHorizontalOverflow, findUnnamedControls, findSmallTargets];
  return (await Promise.all(checks.map((runCheck) => runCheck(page)))).flat();
}
