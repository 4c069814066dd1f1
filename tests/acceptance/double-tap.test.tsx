import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@tests/support/render-app';
import { createSpeedPhone } from '@tests/support/speed-phone';
import { openSurveySetup, startCoverageSurvey } from '@tests/support/survey-screens';
import { doubleTapButton } from '@tests/support/tap-button';

describe('a double tap in a speed test', () => {
  it('on Start does not cancel the test', async () => {
    await renderApp(createSpeedPhone().services);

    await doubleTapButton('Start', 'Cancel');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  it('on Cancel does not start a new test', async () => {
    await renderApp(createSpeedPhone().services);
    await pressButton('Start');

    await doubleTapButton('Cancel', 'Test again');

    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  it('on Test again does not cancel the test', async () => {
    await renderApp(createSpeedPhone().services);
    await pressButton('Start');
    await advanceTime(30_000);

    await doubleTapButton('Test again', 'Cancel');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  it('on a stepper makes two steps', async () => {
    await renderApp(createSpeedPhone().services);
    await pressButton(/Advanced/);

    await doubleTapButton('Duration: increase', 'Duration: increase');

    expect(screen.getByText('20 s')).toBeOnTheScreen();
  });
});

describe('a double tap in a survey', () => {
  it('on Start does not press Stop on the next screen', async () => {
    await openSurveySetup('Coverage');

    await doubleTapButton('Start', 'Stop');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('on Pause does not resume', async () => {
    await startCoverageSurvey();

    await doubleTapButton('Pause', 'Resume');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('on Resume does not pause', async () => {
    await startCoverageSurvey();
    await pressButton('Pause');

    await doubleTapButton('Resume', 'Pause');

    expect(screen.queryByText('Paused')).not.toBeOnTheScreen();
  });
});

describe('a double tap around a dialog', () => {
  beforeEach(async () => {
    await startCoverageSurvey();
    await advanceTime(5000);
    await pressButton('Stop');
    await pressButton('More actions');
  });

  it('does not answer the dialog that it opens', async () => {
    await doubleTapButton('Rename', 'Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('does not press the control beneath the dialog that it closes', async () => {
    await pressButton('Rename');

    await doubleTapButton('Cancel', 'More actions');

    expect(screen.queryByRole('button', { name: 'Rename' })).not.toBeOnTheScreen();
  });
});
