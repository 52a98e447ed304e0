import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '@test/builders';
import { enterNewPin, enterPin, enterText, press } from '@test/interactions';
import { renderApp, waitInForeground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

it('1. after onboarding, the dashboard shows 1 profile with all balances at 0', async () => {
  const app = await renderApp(createTestServices());

  await press('Set up our family');
  await enterNewPin(TEST_PIN);
  await enterText('Your answer', 'Mrs Patel');
  await press('Continue');
  await enterText('Family name', 'The Okafors');
  await press('Continue');
  await enterText('Name', 'Maya');
  await press('Finish');

  expect(app.getPathname()).toBe('/parent');
  expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Move .*’s minutes$/)).toHaveLength(1);
  expect(screen.getByLabelText('Today, 0 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bank, 0 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reserved, 0 min')).toBeOnTheScreen();
});

it('10. five wrong PINs lock the keypad for 60 s', async () => {
  const { services } = await createTestFamily();
  const app = await renderApp(services);
  await press('Parent');

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await enterPin('1357');
  }
  expect(screen.getByText('Too many tries. Wait 60 seconds.')).toBeOnTheScreen();

  await waitInForeground(services, { seconds: 59 });
  await enterPin(TEST_PIN);
  expect(screen.getByRole('button', { name: '2' })).toBeDisabled();

  await waitInForeground(services, { seconds: 1 });
  await enterPin(TEST_PIN);
  expect(app.getPathname()).toBe('/parent');
});
