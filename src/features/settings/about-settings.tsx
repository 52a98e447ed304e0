import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { ReactElement } from 'react';

import { useRestorePurchases } from '@/features/common/billing/use-restore-purchases';
import { useServices } from '@/state/services';
import { ButtonRow, ListRow } from '@/ui/components/list-row';
import { Text } from '@/ui/components/text';

import { LinkRow, SettingIcon, SettingsGroup } from './settings-group';

export function AboutSettings(): ReactElement {
  const { deviceInfo } = useServices();
  const restoreAction = useRestorePurchases();

  return (
    <SettingsGroup title="Pocket Thyme">
      <ButtonRow
        title="Restore purchases"
        caption={restoreAction.isPending ? 'Asking the store…' : 'If you already pay for Premium'}
        leading={<SettingIcon icon={StorefrontIcon} tint="yellow" />}
        accessory={null}
        disabled={restoreAction.isPending}
        onPress={restoreAction.run}
      />
      <LinkRow title="Terms of use" icon={FileTextIcon} tint="neutral" href="/parent/terms" />
      <ListRow
        title="Version"
        leading={<SettingIcon icon={InfoIcon} tint="neutral" />}
        trailing={<Text color="textSecondary">{deviceInfo.appVersion}</Text>}
      />
    </SettingsGroup>
  );
}
