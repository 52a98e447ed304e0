import {
  ALLOWANCE_MIN_RANGE,
  CARRY_CAP_MIN_RANGE,
  MAX_AVAILABLE_MIN_RANGE,
} from '@/core/rules/rule-set-schema';

/** The props of the editor's steppers. */
export const NUMBER_FIELDS = {
  allowance: {
    name: 'allowanceMin',
    label: 'Daily allowance',
    caption: 'Minutes added each day',
    range: ALLOWANCE_MIN_RANGE,
    step: 5,
  },
  maxAvailable: {
    name: 'maxAvailableMin',
    label: 'Most in one day',
    caption: 'Extra goes to the bank',
    range: MAX_AVAILABLE_MIN_RANGE,
    step: 15,
  },
  carryCap: {
    name: 'carryCapMin',
    label: 'Carry over up to',
    caption: 'Minutes',
    range: CARRY_CAP_MIN_RANGE,
    step: 5,
  },
} as const;
