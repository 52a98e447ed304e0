export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
}

export interface Device extends DeviceOptions {
  viewport: { width: number; height: number };
}

export const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export const TABLET: Device = {
  viewport: { width: 820, height: 1180 },
  safeAreaInsets: { top: 24, bottom: 20 },
};
