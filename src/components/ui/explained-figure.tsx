import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Sheet } from './sheet';
import { Text } from './text';
import { sizes } from './theme';
import { Touchable } from './touchable';

type ExplainedFigureProps = {
  label: string;
  /** The value with its unit. */
  valueText: string;
  /** One sentence. */
  explanation: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Makes `children` a button that opens `explanation` in a sheet. */
export function ExplainedFigure({
  label,
  valueText,
  explanation,
  children,
  style,
}: ExplainedFigureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        accessibilityHint="Explains this figure"
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Text variant="bodyLarge">{explanation}</Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
