import { useCallback, useEffect, useState } from 'react';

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
    const timeoutId = setTimeout(hide, getDurationMs(current.message));
    return () => clearTimeout(timeoutId);
  }, [current, getDurationMs, hide]);

  return { current, show, hide };
}
