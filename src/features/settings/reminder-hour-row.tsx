import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { type ReactElement, useState } from 'react';

import { useDateFormatter } from '@/state/app-status';
import { ActionLabel } from '@/ui/components/action-label';
import { ButtonRow } from '@/ui/components/list-row';
import { Chip } from '@/ui/forms/chip';
import { Grid } from '@/ui/layout/grid';
import { Sheet } from '@/ui/overlays/sheet';

import { SettingIcon } from './settings-group';

const TITLE = 'Remind me at';
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface ReminderHourRowProps {
  value: number;
  onChange: (hour: number) => void;
}

export function ReminderHourRow({ value, onChange }: ReminderHourRowProps): ReactElement {
  const { formatHour } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectHour(hour: number): void {
    setIsSheetOpen(false);
    onChange(hour);
  }

  return (
    <>
      <ButtonRow
        title={TITLE}
        leading={<SettingIcon icon={ClockIcon} tint="blue" />}
        trailing={<ActionLabel label={formatHour(value)} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <Grid minCellWidth={96} maxColumnCount={4}>
            {HOURS.map((hour) => (
              <Chip
                key={hour}
                role="radio"
                label={formatHour(hour)}
                isSelected={hour === value}
                onPress={() => selectHour(hour)}
              />
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}
