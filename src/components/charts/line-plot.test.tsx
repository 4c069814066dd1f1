import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { LinePlot } from './line-plot';

/** Returns the first and last x coordinate of each visible segment of the line. */
function renderLineSpans(values: (number | null)[], xPositions?: number[]) {
  render(
    <LinePlot
      values={values}
      xPositions={xPositions}
      maxValue={10}
      width={400}
      height={100}
      color="blue"
    />,
  );
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.stroke === 'blue')
    .map(({ props }) => {
      const coordinates = props.d.match(/[\d.]+/g).map(Number);
      return [coordinates[0], coordinates.at(-2)];
    });
}

describe('LinePlot', () => {
  it('spans the whole width', () => {
    expect(renderLineSpans([1, 2, 3, 4, 5])).toEqual([[0, 400]]);
  });

  it('draws each value at its x position', () => {
    expect(renderLineSpans([1, 2, null, 4, 5], [10, 30, 200, 370, 400])).toEqual([
      [10, 30],
      [370, 400],
    ]);
  });

  it('leaves a gap at a null value', () => {
    expect(renderLineSpans([1, 2, null, 4, 5])).toEqual([
      [0, 100],
      [300, 400],
    ]);
  });
});
