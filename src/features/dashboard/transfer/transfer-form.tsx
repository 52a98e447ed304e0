import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { type ReactElement, useState } from 'react';

import { BUCKET_LABELS, BUCKET_PHRASES } from '@/core/format/bucket-labels';
import { type Bucket, TRANSFER_BUCKETS } from '@/core/ledger/ledger-entry';
import type { TransferLimits } from '@/core/ledger/transfer-limits';
import { transferMinutes, undoTransfer } from '@/core/ledger/transfers';
import { useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useCore } from '@/state/core';
import { useUuid } from '@/state/services';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { Stat } from '@/ui/components/stat';
import { Text } from '@/ui/components/text';
import { Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { sizes, spacing } from '@/ui/theme/tokens';

import { ChangeNotice, findChangeError } from './change-notice';
import { MinutesStepper } from './minutes-stepper';

const DEFAULT_TRANSFER_MIN = 15;
const REVERSE_TYPES = { toToday: 'toBank', toReserve: 'reserveRefund' } as const;

function BucketStat({ bucket, limits }: { bucket: Bucket; limits: TransferLimits }): ReactElement {
  const unit = bucket === 'today' ? `of ${limits.rules.maxAvailableMin} min` : 'min';
  return (
    <Stat
      label={BUCKET_LABELS[bucket]}
      minutes={limits.balance[`${bucket}Min`]}
      unit={unit}
      align="center"
    />
  );
}

function SwapButton({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label="Swap direction"
      onPress={onPress}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: sizes.control,
        minHeight: sizes.control,
      }}
    >
      <ArrowRightIcon size={22} weight="bold" color={colors.primary} />
      <Text variant="tag" color="primary">
        Swap
      </Text>
    </Touchable>
  );
}

interface TransferFormProps {
  forwardType: keyof typeof REVERSE_TYPES;
  limits: TransferLimits;
  onDone: () => void;
}

export function TransferForm({ forwardType, limits, onDone }: TransferFormProps): ReactElement {
  const { runCommand } = useCore();
  const showUndoToast = useUndoToast();
  const refId = useUuid();
  const [isReversed, setIsReversed] = useState(false);
  const type = isReversed ? REVERSE_TYPES[forwardType] : forwardType;
  const { source, target } = TRANSFER_BUCKETS[type];
  const [minutes, setMinutes] = useState(
    () =>
      findChangeError(limits, { source, target, minutes: DEFAULT_TRANSFER_MIN })?.possibleMin ||
      DEFAULT_TRANSFER_MIN,
  );
  const change = { source, target, minutes };

  const transferAction = useAction(async () => {
    await runCommand(transferMinutes, {
      refId,
      profileId: limits.balance.profileId,
      type,
      minutes,
    });
    onDone();
    showUndoToast(`Moved ${minutes} min to ${BUCKET_PHRASES[target]}`, () =>
      runCommand(undoTransfer, refId),
    );
  });

  return (
    <>
      <MinutesStepper value={minutes} onChange={setMinutes} />
      <Card style={{ paddingHorizontal: spacing.xs, paddingVertical: spacing.sm }}>
        <Row>
          <BucketStat bucket={source} limits={limits} />
          <SwapButton onPress={() => setIsReversed(!isReversed)} />
          <BucketStat bucket={target} limits={limits} />
        </Row>
      </Card>
      <ChangeNotice limits={limits} change={change} onChangeMinutes={setMinutes} />
      <Button
        label={minutes > 0 ? `Move ${minutes} min` : 'Move'}
        disabled={findChangeError(limits, change) !== null}
        onPress={transferAction.run}
      />
    </>
  );
}
