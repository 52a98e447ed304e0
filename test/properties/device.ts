import { type Core, openCore } from '@/core/core';
import { createTestServices, type TestServices } from '@test/test-services';

export interface Device {
  core: Core;
  services: TestServices;
}

/** Runs `callback` on a new installation, and then frees its database's WebAssembly memory. */
export async function runOnNewDevice<Result>(callback: (device: Device) => Promise<Result>) {
  const services = createTestServices();
  let idCount = 0;
  // Sequential IDs make the log of a failure short and the same in every run.
  services.crypto = { ...services.crypto, createUuid: () => String((idCount += 1)) };
  try {
    return await callback({ core: await openCore(services), services });
  } finally {
    await services.sqlStorage.deleteDatabase();
  }
}
