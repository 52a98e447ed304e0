import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '@test/builders';
import { failStatements } from '@test/fault-injection';
import { enterNewPin, enterText, press } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-services';

async function startSetup() {
  const services = createTestServices();
  await renderApp(services);
  await press('Set up our family');
  return services;
}

async function advanceToProfileStep() {
  await enterNewPin(TEST_PIN);
  await enterText('Your answer', 'Mrs Patel');
  await press('Continue');
  await enterText('Family name', 'The Okafors');
  await press('Continue');
}

describe('onboarding', () => {
  it('starts the PIN again when its two entries differ', async () => {
    await startSetup();

    await enterNewPin('2468', '2469');

    expect(screen.getByText('Choose a parent PIN')).toBeOnTheScreen();
    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
  });

  it('keeps every answer while the parent goes back and forward', async () => {
    await startSetup();
    await advanceToProfileStep();
    await enterText('Name', 'Maya');

    await press('Back');
    await press('Back');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Mrs Patel');

    await press('Continue');
    expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Okafors');

    await press('Continue');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  it('can be finished again after a failed save', async () => {
    const services = await startSetup();
    await advanceToProfileStep();
    await enterText('Name', 'Maya');
    const removeFault = failStatements(services, /insert into "Profile"/);

    await press('Finish');
    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();

    removeFault();
    await press('Finish');
    expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
  });
});
