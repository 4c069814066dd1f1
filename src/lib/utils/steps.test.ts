import { completeSteps, mapInSteps } from './steps';

const ITEMS = Array.from({ length: 250 }, (_, index) => 10 * index);

describe('mapInSteps', () => {
  it('returns the result of Array.map', () => {
    const addIndex = (item, index) => item + index;
    expect(completeSteps(mapInSteps(ITEMS, addIndex))).toEqual(ITEMS.map(addIndex));
  });

  it('maps one batch in a step', () => {
    const mapItem = jest.fn();
    mapInSteps(ITEMS, mapItem).next();
    expect(mapItem).toHaveBeenCalledTimes(100);
  });
});
