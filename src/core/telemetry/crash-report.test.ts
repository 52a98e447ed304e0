import { sql } from 'drizzle-orm';

import { createTestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

import { reportCrash } from './crash-report';

it('sends only the allow-listed fields', () => {
  const services = createTestServices();
  const error = new TypeError('Maya');
  error.stack = 'TypeError: Maya\n    at saveProfile (main.jsbundle:1:20)';

  reportCrash(services, error);

  expect(services.telemetry.crashes).toEqual([
    {
      errorClass: 'TypeError',
      errorCode: null,
      stackFrames: ['saveProfile:1:20'],
      appVersion: '1.0.0',
      platform: 'ios',
    },
  ]);
});

it('omits the name, note and photo path bound to a failed query', async () => {
  const { runQuery, services } = await createTestFamily();
  const boundValues = [
    'Maya',
    'I helped\n    at Grandma (kitchen:4:30)\n',
    'file:///photos/bedroom.jpg',
  ];
  const error = await runQuery(async ({ db }) =>
    db.run(sql`INSERT INTO Report VALUES ${boundValues}`),
  ).catch((cause: unknown) => cause);

  reportCrash(services, error);

  const [payload] = services.telemetry.crashes;
  expect(error).toHaveProperty('stack', expect.stringContaining(boundValues.join()));
  expect(payload?.stackFrames.length).toBeGreaterThan(0);
  expect(JSON.stringify(payload)).not.toMatch(/Maya|helped|Grandma|kitchen|bedroom|\//);
});
