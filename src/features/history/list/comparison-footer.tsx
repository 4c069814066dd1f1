import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Test } from '@/modules/model/test-record';

type ComparisonFooterProps = { selectedTests: readonly Test[]; onCompare: () => void };

export function ComparisonFooter({
  selectedTests: [firstTest, secondTest],
  onCompare,
}: ComparisonFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const instruction = firstTest ? 'Choose one more test' : 'Choose two tests of one type';

  function openComparison(): void {
    if (!firstTest || !secondTest) return;
    navigation.navigate('Comparison', { testIds: [firstTest.id, secondTest.id] });
    onCompare();
  }

  return (
    <>
      <Text variant="caption" color="secondary" isCentered aria-live="polite">
        {secondTest ? 'Two tests chosen' : instruction}
      </Text>
      <Button label="Compare" isDisabled={!secondTest} onPress={openComparison} />
    </>
  );
}
