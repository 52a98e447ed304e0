import type { Telemetry } from '@/core/services/telemetry';

/** Discards every event and crash payload, so that nothing leaves the device. */
export const noOpTelemetry: Telemetry = {
  sendEvent: () => undefined,
  sendCrash: () => undefined,
};
