export type AnalyticsEvent = 'paywallOpened' | 'purchaseCompleted' | 'purchaseRestored';

export interface CrashPayload {
  errorClass: string;
  errorCode: string | null;
  stackFrames: string[];
  appVersion: string;
  platform: string;
}

export interface Telemetry {
  sendEvent(event: AnalyticsEvent): void;
  sendCrash(payload: CrashPayload): void;
}
