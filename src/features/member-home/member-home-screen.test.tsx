import { screen } from '@testing-library/react-native';

import { PROFILE_NAME_MAX_LENGTH } from '@/core/profiles/profile-schema';
import { NOTE_MAX_LENGTH } from '@/core/reports/report-schema';
import { approveReports } from '@/core/reports/review-commands';
import { declineReward } from '@/core/rewards/reward-requests';
import { TASK_TITLE_MAX_LENGTH } from '@/core/tasks/task-schema';
import { enterText, press } from '@test/interactions';
import { renderApp, renderMemberHome, unlockParentMode, waitInBackground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

/** Returns `length` code points of markup, quotes, other scripts and emoji. */
function buildMixedText(length: number) {
  const prefix = `<b>"O'Né"</b>&مايا美咲`;
  return prefix + '🦊'.repeat(length - [...prefix].length);
}

describe('Member Home', () => {
  it('lists only today’s tasks, grouped by time of day', async () => {
    const family = await createTestFamily();
    await family.addTask({ title: 'Read', timeOfDay: 'evening' });
    await family.addTask({ title: 'Dress', timeOfDay: 'morning' });
    await family.addTask({ title: 'Mow', weekdays: [6] });

    await renderMemberHome(family);

    const lines = screen.getAllByText(/^(Morning|Evening|Read|Dress|Mow)$/);
    expect(lines.flatMap((line) => line.children)).toEqual(['Morning', 'Dress', 'Evening', 'Read']);
  });

  it('says so when no task is scheduled today', async () => {
    const family = await createTestFamily();
    await family.addTask({ weekdays: [6] });

    await renderMemberHome(family);

    expect(screen.getByText('No tasks today')).toBeOnTheScreen();
  });

  it('is all done after the last task is reported in 2 taps', async () => {
    const family = await createTestFamily();
    await family.addTask({ title: 'Tidy my room', valueMin: 20 });
    await renderMemberHome(family);

    await press(/Tidy my room/);
    await press('Send for 20 min');

    expect(screen.getByText('Waiting')).toBeOnTheScreen();
    expect(screen.getByText('All done for today!')).toBeOnTheScreen();
  });

  it('withdraws a pending report with its photo', async () => {
    const family = await createTestFamily();
    const { photos } = family.services;
    await family.addReport(await family.addTask(), { photoUri: photos.addPhoto() });
    await renderMemberHome(family);

    await press(/Waiting/);
    await press('Take it back');

    expect(screen.getByRole('button', { name: /I did it/ })).toBeOnTheScreen();
    expect(await photos.listPhotos()).toEqual([]);
  });

  it('names the sibling who claimed a shared task', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const profileId = await family.addProfile({ name: 'Theo' });
    await family.addReport(await family.addTask({ isShared: true, dailyLimit: 1 }), { profileId });

    await renderMemberHome(family, 'Maya');

    expect(screen.getByText('Theo did this today')).toBeOnTheScreen();
    expect(screen.queryByText('I did it')).toBeNull();
  });

  it('celebrates the minutes approved since the last visit', async () => {
    const family = await createTestFamily();
    const reportId = await family.addReport(await family.addTask());
    await renderMemberHome(family);
    await press('Switch profile');

    await family.runCommand(approveReports, [reportId]);
    await press(/^Maya/);

    expect(screen.getByText('Minutes for you!')).toBeOnTheScreen();
  });

  it('summarises yesterday when the app resumes on it the next morning', async () => {
    const family = await createTestFamily();
    await family.runCommand(approveReports, [await family.addReport(await family.addTask())]);
    await renderMemberHome(family);

    await waitInBackground(family.services, { hours: 16 });

    expect(screen.getByText(/^Yesterday you did 1 task/)).toBeOnTheScreen();
  });

  it('passes markup, other scripts and emoji at their length limits to Review unchanged', async () => {
    const name = buildMixedText(PROFILE_NAME_MAX_LENGTH);
    const title = buildMixedText(TASK_TITLE_MAX_LENGTH);
    const note = buildMixedText(NOTE_MAX_LENGTH);
    const family = await createTestFamily({ plan: 'premium' });
    await family.addProfile({ name });
    await family.addTask({ title, valueMin: 20 });
    await renderApp(family.services);

    await press(name);
    await press(title);
    await enterText('Note', note);
    await press('Send for 20 min');
    await press('Switch profile');
    await unlockParentMode();
    await press('Review');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(`${name} · `, { exact: false })).toBeOnTheScreen();
    expect(screen.getByText(`“${note}”`)).toBeOnTheScreen();
  });
});

describe('answers from a parent', () => {
  it('shows a reward that was declined since the last visit', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ bankMin: 45 });
    const requestId = await family.addRewardRequest(await family.addReward({ costMin: 45 }));
    await renderMemberHome(family);
    await press('Switch profile');

    await family.runCommand(declineReward, requestId);
    await press(/^Maya/);

    expect(screen.getByText('45 min back')).toBeOnTheScreen();
  });

  it('says that a report is waiting instead of asking for a task', async () => {
    const family = await createTestFamily();
    await family.addReport(await family.addTask());

    await renderMemberHome(family);

    expect(screen.getByText('A parent will check your tasks soon.')).toBeOnTheScreen();
  });
});
