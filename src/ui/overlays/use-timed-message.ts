import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A message is last in the reading order, so reaching its button takes longer. */
const SCREEN_READER_FACTOR = 4;

interface TimedMessage<Message> {
  /** `key` changes with every message, which restarts its animation. */
  current: { message: Message; key: number } | null;
  show: (message: Message) => void;
  hide: () => void;
}

/** Holds one message at a time, for `getDurationMs(message)` or until the next one replaces it. */
export function useTimedMessage<Message>(
  getDurationMs: (message: Message) => number,
): TimedMessage<Message> {
  const [current, setCurrent] = useState<TimedMessage<Message>['current']>(null);
  const show = useCallback(
    (message: Message) => setCurrent((previous) => ({ message, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  const hide = useCallback(() => setCurrent(null), []);

  useEffect(() => {
    if (!current) {
      return undefined;
    }
    const timeout = AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) =>
      setTimeout(hide, getDurationMs(current.message) * (isEnabled ? SCREEN_READER_FACTOR : 1)),
    );
    return () => void timeout.then(clearTimeout);
  }, [current, getDurationMs, hide]);

  return { current, show, hide };
}
