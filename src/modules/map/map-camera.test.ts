import { fitCamera } from './map-camera';
import { calculateBoundingBox, EMPTY_BOX, projectCoordinates } from './world-geometry';

const MAP_SIZE = { width: 400, height: 200 };

describe('fitCamera', () => {
  it('returns null for an empty box', () => {
    expect(fitCamera(EMPTY_BOX, MAP_SIZE)).toBeNull();
  });

  it('centers a single position at street zoom', () => {
    const box = calculateBoundingBox([projectCoordinates({ lat: -23.55052, lon: -46.63331 })]);
    expect(fitCamera(box, MAP_SIZE)).toEqual({
      center: { lat: expect.closeTo(-23.55052, 8), lon: expect.closeTo(-46.63331, 8) },
      zoom: 16,
    });
  });

  it('zooms until the box fills 72% of the tighter dimension', () => {
    const box = { minX: 100, minY: 100, maxX: 136, maxY: 136 };
    expect(fitCamera(box, MAP_SIZE)?.zoom).toBeCloseTo(2);
  });

  it('limits the zoom for a tiny box', () => {
    const box = { minX: 100, minY: 100, maxX: 100.000001, maxY: 100 };
    expect(fitCamera(box, MAP_SIZE)?.zoom).toBe(18.5);
  });
});
