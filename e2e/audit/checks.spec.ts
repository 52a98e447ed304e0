import { expect, test } from '@playwright/test';

import { findLayoutViolations } from './layout-violations';
import { recordRuntimeViolations } from '../support/runtime-violations';

const WIDE_BLOCK = '<div style="width: 500px">Wide</div>';

const LAYOUT_CASES = [
  {
    title: 'reports an element that is wider than the viewport',
    html: WIDE_BLOCK,
    expected: ['Horizontal overflow'],
  },
  {
    title: 'reports text that cannot wrap',
    html: `<div>${'W'.repeat(80)}</div>`,
    expected: ['Horizontal overflow'],
  },
  {
    title: 'reports overflow that a vertical scroller clips',
    html: `<div style="overflow: hidden auto">${WIDE_BLOCK}</div>`,
    expected: ['Horizontal overflow'],
  },
  {
    title: 'accepts overflow in a horizontal scroller',
    html: `<div style="overflow: auto hidden">${WIDE_BLOCK}</div>`,
    expected: [],
  },
  {
    title: 'reports a control without a name',
    html: '<button style="width: 44px; height: 44px"></button>',
    expected: ['Unnamed control'],
  },
  {
    title: 'reports a target of 43 pt',
    html: '<button style="width: 44px; height: 43px">OK</button>',
    expected: ['Small target'],
  },
  {
    title: 'accepts a labelled target of 44 pt',
    html: '<button aria-label="Close" style="width: 44px; height: 44px"></button>',
    expected: [],
  },
];

for (const { title, html, expected } of LAYOUT_CASES) {
  test(title, async ({ page }) => {
    await page.setContent(html);

    const violations = await findLayoutViolations(page);

    expect(violations.map((violation) => violation.split(':')[0])).toEqual(expected);
  });
}

test('reports a console error', async ({ page, baseURL }) => {
  const violations = recordRuntimeViolations(page, baseURL);

  await page.setContent('<script>console.error("Example")</script>');

  await expect.poll(() => violations).toEqual(['Console error: Example']);
});

test('reports an uncaught error', async ({ page, baseURL }) => {
  const violations = recordRuntimeViolations(page, baseURL);

  await page.setContent('<script>throw new Error("Example")</script>');

  await expect.poll(() => violations).toEqual(['Uncaught error: Example']);
});

test('reports a request outside the allowed origin', async ({ page, baseURL }) => {
  // Allowing a different origin makes the preview server the foreign one, so no other is contacted.
  const violations = recordRuntimeViolations(page, 'https://allowed.invalid');

  await page.goto('/metadata.json');

  expect(violations).toContain(`Cross-origin request: ${baseURL}/metadata.json`);
});
