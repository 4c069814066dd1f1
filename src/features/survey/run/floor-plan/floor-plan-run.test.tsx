import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import { buildPoint } from '@dev/sample-data/point-builders';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { advanceTime, enterText, pressButton } from '@tests/support/render-app';
import { TEST_SERVER } from '@tests/support/speed-test-harness';
import { openSurveySetup } from '@tests/support/survey-screens';

const POINT_DURATION_MS = 4000;

async function startFloorPlan(previousSurvey?) {
  const phone = await openSurveySetup('Floor plan');
  addFakeIperf3Server(phone.sockets, TEST_SERVER);
  await act(async () => {
    const { createSite, addFloor } = phone.siteStore.getState();
    const floor = addFloor(createSite({ name: 'Home' }).id, { name: 'Ground floor' });
    await phone.surveyStore
      .getState()
      .startSurvey(createFloorPlanRequest(floor, TEST_SERVER, previousSurvey));
  });
  return phone;
}

/** Taps the plan as a screen reader does. */
function tapRegion(actionName: string) {
  fireEvent(screen.getByLabelText('Floor plan'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function startWithPoint() {
  const phone = await startFloorPlan();
  await pressButton('Not on this floor');
  tapRegion('centre');
  await advanceTime(POINT_DURATION_MS);
  return phone;
}

describe('the floor-plan run screen', () => {
  it('saves the marked router on the floor', async () => {
    const phone = await startFloorPlan();
    tapRegion('centre');
    expect(phone.siteStore.getState().floors[0].routerPosition).toEqual({ x: 0.5, y: 0.5 });
  });

  it('lists a measured point with its region and speed', async () => {
    await startWithPoint();
    await pressButton('All points');
    expect(screen.getByRole('button', { name: /^Point 1/ })).toHaveTextContent(
      /centre.*Mbit\/s down/,
    );
  });

  it('restores a deleted point at an undo', async () => {
    await startWithPoint();
    tapRegion('centre');
    await pressButton('Delete');
    await pressButton('Undo delete');
    await pressButton('All points');
    expect(screen.getByRole('button', { name: /^Point 1/ })).toBeOnTheScreen();
  });

  it('moves a point to the next tap', async () => {
    await startWithPoint();
    tapRegion('centre');
    await pressButton('Move');
    tapRegion('top left');
    await pressButton('All points');
    expect(screen.getByRole('button', { name: /^Point 1/ })).toHaveTextContent(/top left/);
  });

  it('saves a label that was typed before leaving the app', async () => {
    const phone = await startWithPoint();
    tapRegion('centre');
    await pressButton('Label');
    await enterText('Room or spot', 'Office');
    await act(async () => phone.surveyStore.getState().pauseSurvey());
    await pressButton('Save');
    await pressButton('All points');
    expect(screen.getByRole('button', { name: /^Office/ })).toBeOnTheScreen();
  });

  it('saves nothing when a survey without points is cancelled', async () => {
    const phone = await startFloorPlan();
    await pressButton('Cancel survey');
    expect(
      [...phone.historyStore.getState().testsById.values()].filter((test) => !test.deleted),
    ).toEqual([]);
  });

  it('guides to the next previous point after Skip', async () => {
    await startFloorPlan({
      testId: 'test-0',
      points: [buildPoint(), buildPoint({ pointNumber: 2, label: 'Office' })],
    });
    await pressButton('Skip');
    expect(screen.getByText('2 of 2: Office')).toBeOnTheScreen();
  });
});
