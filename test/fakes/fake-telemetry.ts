import type { AnalyticsEvent, CrashPayload, Telemetry } from '@/core/services/telemetry';

export class FakeTelemetry implements Telemetry {
  readonly events: AnalyticsEvent[] = [];
  readonly crashes: CrashPayload[] = [];

  sendEvent(event: AnalyticsEvent) {
    this.events.push(event);
  }

  sendCrash(payload: CrashPayload) {
    this.crashes.push(payload);
  }
}
