import type { ReactElement } from 'react';

import { PageIntro } from '@/ui/components/page-intro';
import { Illustration } from '@/ui/illustrations/illustration';

import { LegalPage, type LegalSection } from './legal-page';

// "Analytics and crash reports" must match `AnalyticsEvent`, `CrashPayload` and `noOpTelemetry`.
const SECTIONS: LegalSection[] = [
  {
    title: 'What the app keeps',
    paragraphs: [
      'Profiles, tasks, rewards, rules, notes, photos, minutes and settings are stored on this device. The app keeps a scrambled form of your PIN and recovery answer, never the digits or words themselves.',
      'The app turns off the device’s cloud backup for this data. If the device is lost or the app is removed, only a backup that you saved can bring it back.',
    ],
  },
  {
    title: 'No monitoring',
    paragraphs: [
      'Pocket Thyme plans time and runs a timer. It doesn’t see or block other apps, and it doesn’t know where anyone is.',
    ],
  },
  {
    title: 'Photos and alerts',
    paragraphs: [
      'The camera or photo library opens only when someone adds a photo to a report. The app keeps its own copy, without location or camera details.',
      'Alerts are made on this device. A timer alert shows the profile’s name, which may appear on the lock screen.',
    ],
  },
  {
    title: 'Backups and exports',
    paragraphs: [
      'A backup, export or chart leaves this device only when a parent shares it, and goes where you send it. These files have no password, so keep them somewhere private. They never hold your PIN or recovery answer.',
    ],
  },
  {
    title: 'The store',
    paragraphs: [
      'The App Store or Google Play handles Premium, under its own privacy policy. The app asks the store for prices, and checks for a subscription each time it opens. It never sees your payment details, and tells the store nothing about your family.',
    ],
  },
  {
    title: 'Analytics and crash reports',
    paragraphs: [
      'Subscription analytics is off unless you turn it on. It covers three events: opening the Premium offer, subscribing and restoring. None has a name or an identifier.',
      'A crash report holds the kind of error, its position in the app’s code, the app version and the name of the operating system. It never holds names, notes, titles or photos.',
      'This version of the app sends neither of them anywhere, even with analytics turned on.',
    ],
  },
  {
    title: 'Erasing your data',
    paragraphs: [
      '“Erase all data”, in More, removes your family’s data from this device. Files that you shared stay where you put them.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage title="Privacy statement" sections={SECTIONS}>
      <PageIntro
        picture={<Illustration name="privacy" size={132} />}
        title="It all stays on this device"
        message="No account, ads, cloud sync or monitoring."
      />
    </LegalPage>
  );
}
