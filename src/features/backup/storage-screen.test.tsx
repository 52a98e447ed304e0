import { screen } from '@testing-library/react-native';

import { approveReports } from '@/core/reports/review-commands';
import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('StorageScreen', () => {
  it('removes the photos above the chosen age after showing their count and size', async () => {
    const family = await createTestFamily();
    const photoUri = family.services.photos.addPhoto(new Uint8Array(250_000));
    const reportId = await family.addReport(await family.addTask(), { photoUri });
    await family.runCommand(approveReports, [reportId]);
    await family.advanceTime({ days: 8 });
    await renderParentMode(family, '/parent/storage');

    await press('Older than a week', 'radio');
    await press('Remove 1 photo');
    expect(screen.getByText(/^This frees 250 KB/)).toBeOnTheScreen();
    await press('Remove photos');

    expect(screen.getByRole('heading', { name: 'No photos stored' })).toBeOnTheScreen();
    expect(family.services.photos.files.size).toBe(0);
  });
});
