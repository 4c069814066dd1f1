import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

type ChartFrameProps = {
  height: number;
  /** Read by screen readers in place of the drawing. Null hides a decorative chart from them. */
  summary: string | null;
  renderChart: (width: number) => ReactNode;
};

/** Fills its parent's width and measures it, because gifted-charts needs a width in points. */
export function ChartFrame({ height, summary, renderChart }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible={summary !== null}
      aria-hidden={summary === null}
      aria-label={summary ?? undefined}
      role="img"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && renderChart(width)}
    </View>
  );
}
