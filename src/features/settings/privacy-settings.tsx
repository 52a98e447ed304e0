import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';

import { updateSettings } from '@/core/family/family-commands';
import { useAction } from '@/features/common/use-action';
import { useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { SwitchRow } from '@/ui/forms/switch-row';

import { LinkRow, SettingIcon, SettingsGroup } from './settings-group';

export function PrivacySettings(): ReactElement {
  const { runCommand } = useCore();
  const family = useFamily();
  const analyticsAction = useAction((analyticsOptIn: boolean) =>
    runCommand(updateSettings, { analyticsOptIn }),
  );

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
        onChange={analyticsAction.run}
      />
    </SettingsGroup>
  );
}
