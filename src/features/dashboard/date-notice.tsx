import { type ReactElement, useState } from 'react';

import { isDeviceDateBehind, resetToDeviceDay } from '@/core/rollover/date-correction';
import { useAction } from '@/features/common/use-action';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { Banner } from '@/ui/components/banner';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

/** Appears when the device's date has moved back behind the app's current day. */
export function DateNotice(): ReactElement | null {
  const { runCommand } = useCore();
  const { today, deviceDay } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const resetAction = useAction(async () => {
    await runCommand(resetToDeviceDay);
    setIsConfirming(false);
    showSuccess('Date corrected');
  });

  if (!isDeviceDateBehind({ today, deviceDay })) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        title="The date changed"
        message={`This device says ${formatDay(deviceDay, 'withYear')}, but Pocket Thyme has reached ${formatDay(today, 'withYear')}. No allowance is added until then.`}
        action={{ label: 'Use today’s date', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Go back to ${formatDay(deviceDay, 'withYear')}?`}
          message="Allowances for the days that haven’t come yet are taken back, and given again on those days. Minutes earned from tasks stay. Rewards asked for on those days need asking for again."
          confirmLabel="Use today’s date"
          onConfirm={resetAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
