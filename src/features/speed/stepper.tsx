import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radii, useTheme } from '@/components/ui/theme';

import { OptionRow } from './option-row';

type StepperProps<Value> = {
  title: string;
  hint: string;
  /** In ascending order. */
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function Stepper<Value>({
  title,
  hint,
  values,
  selectedValue,
  formatValue,
  onChange,
}: StepperProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedIndex = values.indexOf(selectedValue);

  function selectIndex(index: number): void {
    const value = values[index];
    if (value === undefined) return;
    onChange(value);
    AccessibilityInfo.announceForAccessibility(formatValue(value));
  }

  return (
    <OptionRow title={title} hint={hint}>
      <View style={[styles.stepper, { backgroundColor: colors.surfaceRaised }]}>
        <IconButton
          icon={Minus}
          label={`${title}: decrease`}
          isDisabled={selectedIndex === 0}
          onPress={() => selectIndex(selectedIndex - 1)}
        />
        <Text variant="bodyStrong">{formatValue(selectedValue)}</Text>
        <IconButton
          icon={Plus}
          label={`${title}: increase`}
          isDisabled={selectedIndex === values.length - 1}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
      </View>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    justifyContent: 'space-between',
    minWidth: 176,
  },
});
