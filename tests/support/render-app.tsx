import { act, fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/modules/app/services';
import { createStores } from '@/modules/app/stores';
import { FAKE_NATIVE_VIEWS } from '@dev/stand-ins/fake-native-views';

const LAUNCH_TIMEOUT_MS = 20_000;

/** Launches the whole app on `services`. Launching again on the same services is a restart. */
export async function renderApp(services: Services) {
  const stores = createStores(services);
  render(<App services={services} stores={stores} nativeViews={FAKE_NATIVE_VIEWS} />);
  // A recovered survey opens over the tabs.
  const tabOptions = { includeHiddenElements: true };
  await screen.findAllByRole('tab', tabOptions, { timeout: LAUNCH_TIMEOUT_MS });
  return stores;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await fireEventAsync.press(button);
}

export async function pressRadio(name: string | RegExp) {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}

export async function openTab(name: string) {
  await fireEventAsync.press(screen.getByRole('tab', { name }));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Advances the fake clock, running timers and the promises that they settle. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
