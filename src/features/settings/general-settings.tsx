import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import type { NotificationPermission } from '@/core/services/notifications';
import { useAppStatus, useFamily } from '@/state/app-status';
import { useAlertStatus } from '@/state/notifications';

import { COLOR_SCHEME_LABELS, THEME_LABELS } from './appearance-labels';
import { LinkRow, SettingsGroup } from './settings-group';

const PERMISSION_CAPTIONS: Record<NotificationPermission, string> = {
  granted: 'Allowed on this device',
  denied: 'Turned off in device settings',
  undetermined: 'Not allowed yet',
};

export function GeneralSettings(): ReactElement {
  const { colorScheme } = useFamily();
  const { themeName } = useAppStatus();
  const { data: alertStatus } = useAlertStatus();

  return (
    <SettingsGroup title="Settings">
      <LinkRow
        title="Family name"
        icon={HouseIcon}
        tint="green"
        href="/parent/settings/family-name"
      />
      <LinkRow title="Change PIN" icon={LockKeyIcon} tint="purple" href="/parent/settings/pin" />
      <LinkRow
        title="Recovery question"
        caption="For when you forget your PIN"
        icon={LifebuoyIcon}
        tint="purple"
        href="/parent/settings/recovery"
      />
      <LinkRow
        title="Appearance"
        caption={joinCaption(THEME_LABELS[themeName], COLOR_SCHEME_LABELS[colorScheme])}
        icon={PaletteIcon}
        tint="pink"
        href="/parent/settings/appearance"
      />
      <LinkRow
        title="Notifications"
        caption={alertStatus && PERMISSION_CAPTIONS[alertStatus.permission]}
        icon={BellIcon}
        tint="orange"
        href="/parent/settings/notifications"
      />
    </SettingsGroup>
  );
}
