import { router } from 'expo-router';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import type { ReactElement } from 'react';

import { eraseAllData } from '@/core/family/erase';
import { EraseConfirmationPage } from '@/features/common/erase-confirmation-page';
import { useCore } from '@/state/core';
import { useParentMode } from '@/state/parent-mode';
import { Banner } from '@/ui/components/banner';
import { IconTile } from '@/ui/components/icon-tile';
import { PromoRow } from '@/ui/components/promo-row';
import { Text } from '@/ui/components/text';
import { playHaptic } from '@/ui/motion/haptics';

import { PinGuard } from './pin-guard';

const TITLE = 'Erase all data';

function EraseConfirmation({ pin }: { pin: string }): ReactElement {
  const core = useCore();
  const { lock } = useParentMode();

  async function eraseFamily(confirmation: string): Promise<void> {
    await eraseAllData(core, { pin, confirmation });
    playHaptic('success');
    lock();
  }

  return (
    <EraseConfirmationPage title={TITLE} buttonLabel="Erase everything" onErase={eraseFamily}>
      <Banner
        tone="error"
        title="This can’t be undone"
        message="Every profile, task, reward, minute and photo on this device is deleted, along with your history and PIN. The app starts again as new."
      />
      <PromoRow
        title="Save a backup first"
        caption="It’s the only way to get it all back"
        leading={<IconTile icon={TrayArrowDownIcon} isOnTint />}
        onPress={() => router.navigate('/parent/backup')}
      />
      <Text color="textSecondary">
        Erasing doesn’t cancel a subscription. If you have one, cancel it in your store account.
      </Text>
    </EraseConfirmationPage>
  );
}

export function EraseScreen(): ReactElement {
  return <PinGuard title={TITLE}>{(pin) => <EraseConfirmation pin={pin} />}</PinGuard>;
}
