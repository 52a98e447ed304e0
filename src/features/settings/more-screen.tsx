import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { LockButton } from '@/features/common/lock-button';
import { AfterFirstFrame } from '@/ui/layout/after-first-frame';
import { TabScreen } from '@/ui/layout/tab-screen';

import { AboutSettings } from './about-settings';
import { DataSettings } from './data-settings';
import { FamilyCard } from './family-card';
import { FamilyLinks } from './family-links';
import { GeneralSettings } from './general-settings';
import { PrivacySettings } from './privacy-settings';
import { LinkRow, SettingsGroup } from './settings-group';

export function MoreScreen(): ReactElement {
  return (
    <TabScreen overline="Family and settings" title="More" actions={<LockButton />}>
      <FamilyCard />
      <FamilyLinks />
      <GeneralSettings />
      <AfterFirstFrame>
        <DataSettings />
        <PrivacySettings />
        <AboutSettings />
        <SettingsGroup>
          <LinkRow
            title="Erase all data"
            titleColor="danger"
            icon={TrashIcon}
            tint="danger"
            href="/parent/settings/erase"
          />
        </SettingsGroup>
      </AfterFirstFrame>
    </TabScreen>
  );
}
