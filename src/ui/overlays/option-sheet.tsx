import type { ReactElement, ReactNode } from 'react';

import { ListCard } from '@/ui/components/card';
import { ChoiceRow } from '@/ui/forms/choice-row';
import type { Option } from '@/ui/forms/options';

import { Sheet, type SheetProps } from './sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly (Option<Value> & { caption?: string; leading?: ReactNode })[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A single choice. It calls `onClose` and then `onSelect`, which may open another sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            caption={option.caption}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
      {children}
    </Sheet>
  );
}
