import { z } from 'zod/v3';

import { createResolver } from './form-resolver';

const resolver = createResolver(
  z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name.')
      .regex(/^[A-Z]/, 'Start with a capital.'),
    ranges: z.array(z.object({ startDay: z.string().date('Choose a date.') })),
  }),
);
const OPTIONS = { fields: {}, shouldUseNativeValidation: false };

it('returns the parsed values of a valid form', async () => {
  const result = await resolver({ name: ' Mia ', ranges: [] }, undefined, OPTIONS);

  expect(result).toEqual({ values: { name: 'Mia', ranges: [] }, errors: {} });
});

it('gives a field the first of its issues', async () => {
  const { errors } = await resolver({ name: '', ranges: [] }, undefined, OPTIONS);

  expect(errors.name?.message).toBe('Enter a name.');
});

it('gives a nested issue to its top-level field', async () => {
  const { errors } = await resolver(
    { name: 'Mia', ranges: [{ startDay: '' }] },
    undefined,
    OPTIONS,
  );

  expect(errors.ranges?.message).toBe('Choose a date.');
});
