import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '@tests/support/render-component';
import { buildTouchEvent, doubleTapButton, tapButton } from '@tests/support/tap-button';

import { Button } from './button';
import { SwitchRow } from './switch-row';

function renderControls() {
  const handlers = { onFirst: jest.fn(), onSecond: jest.fn(), onSwitch: jest.fn() };
  renderComponent(
    <>
      <Button label="First" onPress={handlers.onFirst} />
      <Button label="Second" onPress={handlers.onSecond} />
      <SwitchRow title="Switch" isEnabled={false} onChange={handlers.onSwitch} />
    </>,
  );
  return handlers;
}

function ToggleButton() {
  const [isRunning, setIsRunning] = useState(false);
  return <Button label={isRunning ? 'Stop' : 'Start'} onPress={() => setIsRunning(!isRunning)} />;
}

describe('the second tap of a double tap', () => {
  it('does not press another button', async () => {
    const { onSecond } = renderControls();
    await doubleTapButton('First', 'Second');
    expect(onSecond).not.toHaveBeenCalled();
  });

  it('does not press a button whose label changed', async () => {
    renderComponent(<ToggleButton />);
    await doubleTapButton('Start', 'Stop');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('does not toggle a switch', async () => {
    const { onSwitch } = renderControls();
    await tapButton('First');
    fireEvent(screen.getByRole('switch'), 'touchStart', buildTouchEvent());
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    expect(onSwitch).not.toHaveBeenCalled();
  });

  it('presses the same button again', async () => {
    const { onFirst } = renderControls();
    await doubleTapButton('First', 'First');
    expect(onFirst).toHaveBeenCalledTimes(2);
  });
});

describe('after a tap, another button accepts', () => {
  it('an immediate tap 44 points away', async () => {
    const { onSecond } = renderControls();
    await tapButton('First');
    await tapButton('Second', { delayMs: 0, pageY: 44 });
    expect(onSecond).toHaveBeenCalledTimes(1);
  });

  it('a tap 500 ms later, despite an ignored tap in between', async () => {
    const { onSecond } = renderControls();
    await tapButton('First');
    await tapButton('Second', { delayMs: 499 });
    await tapButton('Second', { delayMs: 1 });
    expect(onSecond).toHaveBeenCalledTimes(1);
  });

  it('an immediate press by a screen reader', async () => {
    const { onSecond } = renderControls();
    await tapButton('First');
    fireEvent.press(screen.getByRole('button', { name: 'Second' }));
    expect(onSecond).toHaveBeenCalledTimes(1);
  });
});
