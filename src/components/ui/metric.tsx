import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExplainedFigure } from './explained-figure';
import { Text, type TextColor } from './text';
import { spacing } from './theme';
import type { TextVariant } from './typography';

type MetricValueProps = {
  /** A formatter's Quantity, or text without a unit. */
  quantity: { value: string; unit?: string; text?: string };
  variant?: TextVariant;
  color?: TextColor;
};

/** A bold number with its unit as a caption beside it. */
export function MetricValue({
  quantity: { value, unit = '' },
  variant = 'metricSmall',
  color,
}: MetricValueProps): ReactElement {
  return (
    <View style={styles.value}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {unit !== '' && (
        <Text variant="caption" color="secondary">
          {unit}
        </Text>
      )}
    </View>
  );
}

type MetricProps = MetricValueProps & {
  label: string;
  /** Opens on a tap. Omit it inside another control or a shared image. */
  explanation?: string;
};

/** A labelled number, which screen readers announce as "Latency: 12 ms". */
export function Metric({ label, explanation, ...valueProps }: MetricProps): ReactElement {
  const { value, unit = '', text = `${value} ${unit}`.trim() } = valueProps.quantity;
  const content = (
    <>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <MetricValue {...valueProps} />
    </>
  );

  if (explanation === undefined) {
    return (
      <View accessible aria-label={`${label}: ${text}`}>
        {content}
      </View>
    );
  }
  return (
    <ExplainedFigure label={label} valueText={text} explanation={explanation}>
      {content}
    </ExplainedFigure>
  );
}

/** Metrics in columns. They wrap on a narrow screen or with large text. */
export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { columnGap: spacing.small * fontScale }]}>
      {Children.map(children, (metric) => metric && <View style={styles.column}>{metric}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    alignItems: 'baseline',
    columnGap: spacing.tiny,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.medium },
  column: { flexGrow: 1, maxWidth: '100%' },
});
