import { FakeClock } from '@test/fakes/fake-clock';
import { FakeNotifications } from '@test/fakes/fake-notifications';

import { syncReviewReminder } from './review-reminder';

let notifications: FakeNotifications;

beforeEach(async () => {
  notifications = new FakeNotifications(new FakeClock());
  await syncReviewReminder(notifications, 18);
});

it('keeps one daily reminder when the hour changes', async () => {
  await syncReviewReminder(notifications, 0);

  expect(notifications.listScheduled()).toMatchObject([{ trigger: { kind: 'daily', hour: 0 } }]);
});

it('cancels the reminder when the hour is null', async () => {
  await syncReviewReminder(notifications, null);

  expect(notifications.listScheduled()).toEqual([]);
});
