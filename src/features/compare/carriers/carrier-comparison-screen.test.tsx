import { fireEventAsync, screen } from '@testing-library/react-native';

import { COMMUTE_IDS } from '@dev/sample-data/commute-scenarios';
import { pressButton, pressRadio } from '@tests/support/render-app';
import { renderHistory } from '@tests/support/render-history';

async function openCarrierRow(name: RegExp) {
  await pressRadio('Insights');
  await pressButton(/^Dead zones/);
  await pressButton(name);
}

async function enterCarrier(name: string) {
  await pressButton(/^Commute, /);
  await pressButton(/^Carrier/);
  await pressButton('New carrier');
  await fireEventAsync.changeText(screen.getByLabelText('Carrier name'), name);
  await pressButton('Save');
}

describe('the carrier comparison', () => {
  it('says how many trips and kilometres it rests on', async () => {
    await renderHistory(COMMUTE_IDS);
    await openCarrierRow(/Example Mobile.*on the same roads/);
    expect(await screen.findByText(/^From 10 trips on [\d.]+ km/)).toBeOnTheScreen();
  });

  it('asks for a second carrier', async () => {
    await renderHistory(['commute-1']);
    await openCarrierRow(/^Compare carriers/);
    expect(await screen.findByText('Try a second carrier')).toBeOnTheScreen();
  });
});

describe("correcting a test's carrier", () => {
  it('saves the name without stray spaces', async () => {
    const { historyStore } = await renderHistory(['commute-1']);
    await enterCarrier('  Beta  Net ');
    expect(historyStore.getState().testsById.get('commute-1').chosenCarrier).toBe('Beta Net');
  });

  it('remembers the carrier of the newest test', async () => {
    const { settingsStore } = await renderHistory(['commute-1']);
    await enterCarrier('Beta');
    expect(settingsStore.getState().settings.chosenCarrier).toBe('Beta');
  });
});
