import type { ReactElement } from 'react';

import { formatList } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import { FREE_HISTORY_DAY_COUNT, FREE_LIMITS } from '@/core/plans/plan';
import { PageIntro } from '@/ui/components/page-intro';

import { LegalPage, type LegalSection } from './legal-page';

const FREE_PLAN_CONTENTS = formatList([
  formatCount(FREE_LIMITS.profiles, 'profile'),
  `${formatCount(FREE_LIMITS.customTasks, 'task')} of your own`,
  `${formatCount(FREE_LIMITS.customRewards, 'reward')} of your own`,
  `the last ${FREE_HISTORY_DAY_COUNT} days of history`,
]);

const SECTIONS: LegalSection[] = [
  {
    title: 'What the app does',
    paragraphs: [
      'Pocket Thyme helps a family plan screen time and runs a timer. It doesn’t block apps, enforce limits or control other devices. A parent or carer sets it up and makes the rules.',
      'Minutes and rewards are an agreement within your family. They have no money value.',
    ],
  },
  {
    title: 'Free',
    paragraphs: [
      `Free has no time limit. It includes ${FREE_PLAN_CONTENTS}. Ready-made tasks and rewards don’t count towards these limits.`,
    ],
  },
  {
    title: 'Premium',
    paragraphs: [
      'Premium is an optional subscription, billed monthly or yearly to your App Store or Google Play account. The store shows the price before you confirm.',
      'It renews automatically until you cancel it in your store account. Cancel at least 24 hours before it renews, and it lasts to the end of the period you paid for. The store handles refunds, and its own terms also apply.',
      'Erasing your data or removing the app does not cancel a subscription.',
    ],
  },
  {
    title: 'If Premium ends',
    paragraphs: [
      'Nothing is deleted. Profiles, tasks and rewards beyond the Free limits become read-only, older history is hidden, and the everyday rules apply on every day. It all comes back with Premium.',
    ],
  },
  {
    title: 'Your data and your PIN',
    paragraphs: [
      'What you put in the app is yours, and it is stored only on this device. Save a backup now and then, because nobody else has a copy.',
      'A forgotten PIN can be reset only with your recovery answer.',
    ],
  },
  {
    title: 'Alerts',
    paragraphs: [
      'A device can delay or silence alerts, for example to save battery. Don’t rely on the timer where safety depends on it.',
    ],
  },
  {
    title: 'Your rights',
    paragraphs: ['Nothing here limits the rights that consumer law gives you where you live.'],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalPage title="Terms of use" sections={SECTIONS}>
      <PageIntro
        title="In plain words"
        message="What Pocket Thyme does, what it costs and what is up to you."
      />
    </LegalPage>
  );
}
