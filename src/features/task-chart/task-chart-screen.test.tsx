import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { CHART_MAX_TASK_COUNT } from '@/core/exports/task-chart';
import { flushUpdates, press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

/** Prints a chart of one task. `toDataURL` replaces the native capture, which Jest does not have. */
async function printChart(toDataURL: Svg['toDataURL']) {
  const family = await createTestFamily({ plan: 'premium' });
  await family.addTask({ title: 'Feed the fish' });
  await renderParentMode(family, '/parent/chart');
  screen
    .UNSAFE_getAllByType(Svg)
    .forEach(({ instance }) => Object.assign(instance as Svg, { toDataURL }));
  await press('Print or share');
  await flushUpdates(5000);
  return family.services.sharing;
}

describe('Weekly chart', () => {
  it('prints the avatar and the task picture', async () => {
    const { pdfRequests } = await printChart((callback) => callback('AAAA'));

    expect(pdfRequests[0]?.html.match(/data:image\/png;base64,AAAA/g)).toHaveLength(2);
  });

  it('shares the chart without pictures when their capture times out', async () => {
    const { pdfRequests, shareRequests } = await printChart(() => undefined);

    expect(pdfRequests[0]?.html).toContain('Feed the fish');
    expect(shareRequests).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('says how many tasks do not fit', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await Promise.all(Array.from({ length: CHART_MAX_TASK_COUNT + 2 }, () => family.addTask()));

    await renderParentMode(family, '/parent/chart');

    expect(screen.getByText('2 tasks don’t fit')).toBeOnTheScreen();
  });

  it('leads to the Paywall on Free', async () => {
    const app = await renderParentMode(await createTestFamily(), '/parent/chart');

    await press('See Premium');

    expect(app.getPathnameWithParams()).toBe('/parent/paywall?feature=exports');
  });
});
