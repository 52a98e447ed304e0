import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';

import { useSettingsAction } from '@/features/common/use-settings-action';
import { useFamily } from '@/state/app-status';
import { SwitchRow } from '@/ui/forms/switch-row';

import { LinkRow, SettingIcon, SettingsGroup } from './settings-group';

export function PrivacySettings(): ReactElement {
  const family = useFamily();
  const settingsAction = useSettingsAction();

  return (
    <SettingsGroup
      title="Privacy"
      footnote="Analytics is anonymous and covers three events: opening the Premium offer, subscribing and restoring. It never includes anything about your family."
    >
      <LinkRow
        title="Privacy statement"
        icon={ShieldCheckIcon}
        tint="green"
        href="/parent/privacy"
      />
      <SwitchRow
        title="Subscription analytics"
        leading={<SettingIcon icon={ChartBarIcon} tint="green" />}
        value={family.analyticsOptIn}
        onChange={(analyticsOptIn) => settingsAction.run({ analyticsOptIn })}
      />
    </SettingsGroup>
  );
}
