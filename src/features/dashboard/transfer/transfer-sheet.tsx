import { type ReactElement, useState } from 'react';

import type { Profile } from '@/core/profiles/profile';
import { QueryFallback } from '@/features/common/query-view';
import { useTransferLimits } from '@/state/ledger';
import { Avatar } from '@/ui/components/avatar';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { Sheet } from '@/ui/overlays/sheet';

import { AdjustmentForm } from './adjustment-form';
import { TransferForm } from './transfer-form';

const MODES = [
  { value: 'toToday', label: 'To today' },
  { value: 'toReserve', label: 'To reserved' },
  { value: 'adjust', label: 'Adjust' },
] as const;

export function TransferSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactElement {
  const limitsQuery = useTransferLimits(profile.id);
  const limits = limitsQuery.data;
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('toToday');
  const [reason, setReason] = useState('');

  return (
    <Sheet
      leading={<Avatar profile={profile} />}
      title={`Move ${profile.name}’s minutes`}
      hasChanges={mode === 'adjust' && reason !== ''}
      onClose={onClose}
    >
      <SegmentedControl label="Kind of change" options={MODES} value={mode} onChange={setMode} />
      {!limits && <QueryFallback query={limitsQuery} />}
      {limits && mode === 'adjust' && (
        <AdjustmentForm limits={limits} onReasonChange={setReason} onDone={onClose} />
      )}
      {limits && mode !== 'adjust' && (
        <TransferForm key={mode} forwardType={mode} limits={limits} onDone={onClose} />
      )}
    </Sheet>
  );
}
