import type { ReactElement } from 'react';

import {
  type HistoryPeriod,
  isPeriodAvailable,
  PERIOD_PRESETS,
  type PeriodPreset,
} from '@/core/history/history-period';
import { openPaywall } from '@/features/common/open-paywall';
import { useAppStatus } from '@/state/app-status';
import { OptionSheet } from '@/ui/overlays/option-sheet';

import { PRESET_LABELS } from './history-selection';

interface PeriodSheetProps {
  period: HistoryPeriod;
  onSelectPreset: (preset: PeriodPreset) => void;
  onSelectCustom: () => void;
  onClose: () => void;
}

export function PeriodSheet({
  period,
  onSelectPreset,
  onSelectCustom,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { plan, today } = useAppStatus();
  const presetOptions = PERIOD_PRESETS.map((preset) => ({
    value: preset,
    label: PRESET_LABELS[preset].long,
    caption: isPeriodAvailable(preset, plan, today) ? undefined : 'With Premium',
  }));

  function selectOption(option: PeriodPreset | 'custom'): void {
    if (option === 'custom') {
      onSelectCustom();
    } else if (isPeriodAvailable(option, plan, today)) {
      onSelectPreset(option);
    } else {
      openPaywall('history');
    }
  }

  return (
    <OptionSheet
      title="Which days?"
      options={[...presetOptions, { value: 'custom', label: 'Choose dates' }]}
      value={typeof period === 'string' ? period : 'custom'}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
