import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_INTERVAL_MS = 45;
const STEP_FRACTION = 0.18;

/** Returns a number that counts up to `targetValue` when it rises, and follows it at once when it falls. */
export function useCountUp(targetValue: number, initialValue = targetValue): number {
  const [value, setValue] = useState(initialValue);
  const isMotionReduced = useReducedMotion();
  if (value > targetValue) {
    setValue(targetValue);
  }

  useEffect(() => {
    if (value >= targetValue) {
      return undefined;
    }
    const nextValue = value + Math.ceil((targetValue - value) * STEP_FRACTION);
    const timeoutId = setTimeout(() => setValue(nextValue), STEP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [value, targetValue]);

  return isMotionReduced ? targetValue : value;
}
