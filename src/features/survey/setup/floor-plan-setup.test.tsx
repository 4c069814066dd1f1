import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPointAddEvent } from '@dev/sample-data/point-builders';
import { buildTest } from '@dev/sample-data/record-builders';
import { buildImageFile } from '@dev/stand-ins/fake-image-service';
import { createFakeServices } from '@dev/stand-ins/fake-services';
import { advanceTime, enterText, pressButton, pressRadio } from '@tests/support/render-app';
import { openSurveySetup } from '@tests/support/survey-screens';

async function addFloor(sourceLabel: string) {
  await pressButton(sourceLabel);
  await advanceTime(1);
  await pressButton('Add');
}

async function openSetupWithSurvey() {
  const phone = await openSurveySetup('Floor plan');
  await addFloor('Blank grid');
  const survey = buildTest({
    type: 'floorPlan',
    floorId: phone.siteStore.getState().floors[0]!.id,
  });
  await act(async () => phone.historyStore.getState().saveTest(survey, [buildPointAddEvent()]));
  await advanceTime(1);
  return phone;
}

describe('floor plan setup', () => {
  it('starts on a blank grid in a new place without any input', async () => {
    const { siteStore, surveyStore } = await openSurveySetup('Floor plan');
    await pressButton('Start');
    expect(siteStore.getState()).toMatchObject({
      sites: [{ name: 'Home' }],
      floors: [{ image: null }],
    });
    expect(surveyStore.getState().run?.request).toMatchObject({ floorName: 'Ground floor' });
  });

  it('starts on the chosen floor', async () => {
    const { surveyStore } = await openSurveySetup('Floor plan');
    await addFloor('Take photo');
    await addFloor('Blank grid');
    expect(screen.getByRole('radio', { name: /Upper floor/ })).toBeChecked();
    await pressRadio(/Ground floor/);
    await pressButton('Start');
    expect(surveyStore.getState().run?.request).toMatchObject({
      floorName: 'Ground floor',
      aspectRatio: 4 / 3,
    });
  });

  it('repeats the points of the last survey on request', async () => {
    const { surveyStore } = await openSetupWithSurvey();
    fireEvent(screen.getByLabelText('Repeat the same points'), 'valueChange', true);
    await pressButton('Start');
    expect(surveyStore.getState().run?.request).toMatchObject({
      previousTestId: 'test-1',
      previousPoints: [{ pointNumber: 1 }],
    });
  });

  it('keeps the surveys of a deleted floor by default', async () => {
    const { historyStore } = await openSetupWithSurvey();
    await pressButton('Options for Ground floor');
    await pressButton('Delete floor');
    await pressButton('Delete');
    expect(historyStore.getState().testsById.get('test-1')?.deleted).toBe(false);
  });

  it('adds a picture to a floor with a blank grid', async () => {
    const { siteStore } = await openSetupWithSurvey();
    await pressButton('Options for Ground floor');
    await pressButton('Add a picture');
    await advanceTime(1000);
    fireEvent.press(screen.getAllByRole('button', { name: 'Take photo' })[0]);
    await advanceTime(1);
    await pressButton('Use this picture');
    expect(siteStore.getState().floors).toMatchObject([{ image: { aspectRatio: 4 / 3 } }]);
  });

  it('offers an image that was picked after Android destroyed the activity', async () => {
    const services = createFakeServices();
    services.imageService.pendingFile = buildImageFile();
    await openSurveySetup('Floor plan', services);
    expect(screen.getByLabelText('Your floor plan')).toBeOnTheScreen();
  });

  it('keeps the image and name when saving fails', async () => {
    const { fileStore, siteStore } = await openSurveySetup('Floor plan');
    await addFloor('Blank grid');
    await pressButton('Pick image');
    await advanceTime(1);
    await enterText('Floor name', 'Loft');
    jest.spyOn(fileStore, 'writeText').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await pressButton('Add');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    await pressButton('Add');
    expect(siteStore.getState().floors[1]).toMatchObject({
      name: 'Loft',
      image: { mimeType: 'image/jpeg' },
    });
  });

  it('renames a floor', async () => {
    await openSurveySetup('Floor plan');
    await addFloor('Blank grid');
    await pressButton('Options for Ground floor');
    await pressButton('Rename floor');
    await enterText('Floor name', 'Cellar');
    await pressButton('Save');
    expect(screen.getByRole('radio', { name: /Cellar/ })).toBeOnTheScreen();
  });

  it('deletes a floor', async () => {
    const { siteStore } = await openSurveySetup('Floor plan');
    await addFloor('Blank grid');
    await pressButton('Options for Ground floor');
    await pressButton('Delete floor');
    await pressButton('Delete');
    expect(siteStore.getState().floors).toEqual([]);
  });
});
