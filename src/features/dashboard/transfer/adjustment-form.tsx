import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { BUCKET_LABELS, BUCKET_PHRASES } from '@/core/format/bucket-labels';
import { BUCKETS } from '@/core/ledger/ledger-entry';
import { getAdjustmentChange, type TransferLimits } from '@/core/ledger/transfer-limits';
import {
  type AdjustmentInput,
  adjustmentSchema,
  REASON_MAX_LENGTH,
} from '@/core/ledger/transfer-schema';
import { adjustMinutes, undoTransfer } from '@/core/ledger/transfers';
import { createResolver } from '@/features/common/form-resolver';
import { useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useCore } from '@/state/core';
import { useUuid } from '@/state/services';
import { Button } from '@/ui/components/button';
import { Chip } from '@/ui/forms/chip';
import { FormTextField } from '@/ui/forms/form-fields';
import { Column, Row } from '@/ui/layout/stacks';

import { ChangeNotice, findChangeError } from './change-notice';
import { MinutesStepper } from './minutes-stepper';

const DIRECTIONS = {
  add: { verb: 'Add', pastVerb: 'Added', preposition: 'to' },
  remove: { verb: 'Remove', pastVerb: 'Removed', preposition: 'from' },
};

export function AdjustmentForm({
  limits,
  onReasonChange,
  onDone,
}: {
  limits: TransferLimits;
  onReasonChange: (reason: string) => void;
  onDone: () => void;
}): ReactElement {
  const { runCommand } = useCore();
  const showUndoToast = useUndoToast();
  const { control, handleSubmit, setValue } = useForm<AdjustmentInput>({
    defaultValues: {
      refId: useUuid(),
      profileId: limits.balance.profileId,
      direction: 'add',
      bucket: 'bank',
      minutes: 10,
      reason: '',
    },
    resolver: createResolver(adjustmentSchema),
  });
  const [direction, bucket, minutes, reason] = useWatch({
    control,
    name: ['direction', 'bucket', 'minutes', 'reason'],
  });
  const { verb, pastVerb, preposition } = DIRECTIONS[direction];
  const change = getAdjustmentChange({ direction, bucket, minutes });
  const description = `${minutes} min ${preposition} ${BUCKET_PHRASES[bucket]}`;
  const setMinutes = (value: number): void => setValue('minutes', value);

  const adjustAction = useAction(async (adjustment: AdjustmentInput) => {
    await runCommand(adjustMinutes, adjustment);
    onDone();
    showUndoToast(`${pastVerb} ${description}`, () => runCommand(undoTransfer, adjustment.refId));
  });

  useEffect(() => onReasonChange(reason), [onReasonChange, reason]);

  return (
    <>
      <MinutesStepper value={minutes} onChange={setMinutes} />
      <Column gap="xs">
        <Row gap="xs">
          {adjustmentSchema.shape.direction.options.map((value) => (
            <Chip
              key={value}
              fill
              role="radio"
              label={DIRECTIONS[value].verb}
              isSelected={value === direction}
              onPress={() => setValue('direction', value)}
            />
          ))}
        </Row>
        <Row wrap gap="xs">
          {BUCKETS.map((value) => (
            <Chip
              key={value}
              fill
              role="radio"
              label={`${BUCKET_LABELS[value]} · ${limits.balance[`${value}Min`]}`}
              isSelected={value === bucket}
              onPress={() => setValue('bucket', value)}
            />
          ))}
        </Row>
      </Column>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="e.g. Helped Grandma"
        characterLimit={REASON_MAX_LENGTH}
      />
      <ChangeNotice limits={limits} change={change} onChangeMinutes={setMinutes} />
      <Button
        label={minutes > 0 ? `${verb} ${description}` : verb}
        disabled={findChangeError(limits, change) !== null}
        onPress={() => void handleSubmit((adjustment) => adjustAction.run(adjustment))()}
      />
    </>
  );
}
