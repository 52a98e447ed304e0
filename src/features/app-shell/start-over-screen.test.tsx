import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '@test/builders';
import { enterPin, enterText, press } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function openStartOver(droppedTableName: string) {
  const { services } = await createTestFamily();
  const connection = await services.sqlStorage.openConnection();
  await connection.execute(`DROP TABLE ${droppedTableName}`);
  await renderApp(services);
  await press('It still doesn’t open');
}

async function confirmErase() {
  await enterText('Type ERASE to confirm', 'ERASE');
  await press('Erase and start over');
}

describe('Start over', () => {
  it('offers no erase after a wrong PIN', async () => {
    await openStartOver('Balance');

    await enterPin('1111');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    expect(screen.queryByText('Erase and start over')).toBeNull();
  });

  it('erases after the PIN and the typed confirmation', async () => {
    await openStartOver('Balance');

    await enterPin(TEST_PIN);
    expect(screen.getByRole('button', { name: 'Erase and start over' })).toBeDisabled();
    await confirmErase();

    expect(screen.getByRole('button', { name: 'Set up our family' })).toBeOnTheScreen();
  });

  it('erases without a PIN when the family row is unreadable', async () => {
    await openStartOver('FamilySpace');

    await confirmErase();

    expect(screen.getByRole('button', { name: 'Set up our family' })).toBeOnTheScreen();
  });
});
