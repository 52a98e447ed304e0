import { z } from 'zod/v3';

import { BILLING_MODES } from '../FakeBilling';
import { SAMPLE_NAMES } from '../samples/load-sample';

export const PERMISSION_NAMES = ['camera', 'gallery', 'notifications', 'exactAlarms'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export const FAULT_NAMES = ['databaseOpen', 'queryError', 'querySlow'] as const;
export type FaultName = (typeof FAULT_NAMES)[number];

const devOptionsSchema = z.object({
  /** Returns to a fresh install, with the real time and no purchase. */
  reset: z.string().optional(),
  /** Replaces all data with a sample family. */
  sample: z.enum(SAMPLE_NAMES).optional(),
  /** Moves the clock to an instant. A value without a UTC offset is in the device's time zone. */
  now: z.coerce.date().optional(),
  advanceMin: z.coerce.number().optional(),
  billing: z.enum(BILLING_MODES).optional(),
  /** Completes the purchase that was made with `billing=pending`. */
  approvePurchase: z.string().optional(),
  /** Removes the store's subscription, so that a Premium family is downgraded. */
  refundPurchase: z.string().optional(),
  /** Applies until the next launch. */
  deny: z
    .string()
    .optional()
    .transform((names) => names?.split(',') ?? [])
    .pipe(z.array(z.enum(PERMISSION_NAMES))),
  /** Applies until the next launch. */
  fault: z.enum(FAULT_NAMES).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** The parameters whose effect is stored, so that a reload must not apply them again. */
export const ONE_SHOT_PARAMETERS: (keyof DevOptions)[] = [
  'reset',
  'sample',
  'now',
  'advanceMin',
  'billing',
  'approvePurchase',
  'refundPurchase',
];

/** Parses a URL query such as `sample=free&deny=camera`, ignoring the app's own parameters. */
export function parseDevOptions(query: string): DevOptions {
  const result = devOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) {
    const issueLines = result.error.issues.map(
      ({ message, path }) => `${message} at ${path.join('.')}`,
    );
    throw new Error(`Invalid dev options "${query}":\n${issueLines.join('\n')}`);
  }
  return result.data;
}
