import { act, screen } from '@testing-library/react-native';

import type { SampleTestId } from '@dev/sample-data/sample-history';
import { advanceTime, pressButton } from '@tests/support/render-app';
import { renderTestDetail } from '@tests/support/render-history';

/** The sample history's coordinates, Wi-Fi name, carrier and custom server. */
const PRIVATE_TEXT_PATTERN = /52\.37|4\.89|\bHome\b(?! server)|Example Mobile|NAS|nas\.example/;

async function renderImagePreview(testId: SampleTestId) {
  const app = await renderTestDetail(testId);
  await pressButton('More actions');
  await pressButton('Share');
  await pressButton(/^Image/);
  await screen.findByLabelText('Share image');
  return app;
}

describe('result image', () => {
  it('shares the previewed card as a PNG', async () => {
    const { fileSharer } = await renderImagePreview('kitchen');
    await pressButton('Share image');
    await advanceTime(100);
    expect(fileSharer.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(/^Wayping-Kitchen-.*\.png$/),
        mimeType: 'image/png',
        encoding: 'base64',
        content: 'iVBORw0KGgo=',
      },
    ]);
  });

  it.each([
    ['speed-wifi', 'Download: 492 Mbit/s'],
    ['speed-lan', 'Download: at least 871 Mbit/s'],
    ['garden-shed', 'Worst: No reply'],
    ['park-walk', 'Weak spots: 0'],
  ] as const)('shows the result of %s without private details', async (testId, expectedLabel) => {
    await renderImagePreview(testId);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText(PRIVATE_TEXT_PATTERN)).toBeNull();
  });

  it('does not name a custom server whose name is its address', async () => {
    const { historyStore } = await renderImagePreview('speed-lan');
    const { testsById, saveTest } = historyStore.getState();
    const test = testsById.get('speed-lan')!;

    act(() =>
      saveTest({ ...test, speedResult: { ...test.speedResult!, serverName: 'nas.example' } }),
    );

    expect(screen.getByText('Wi-Fi · TCP · Custom server')).toBeOnTheScreen();
    expect(screen.queryByText(/nas\.example/)).toBeNull();
  });
});
