import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import type { Test } from '@/modules/model/test-record';

/** Opens the trends of the site or network of `test`, or returns to them. */
export function TrendsButton({ test }: { test: Test }): ReactElement {
  const navigation = useAppNavigation();
  const groupKey = useSiteGroupOfTest(test).key;
  return (
    <Button
      variant="secondary"
      icon={ChartScatter}
      label="Trends"
      onPress={() => navigation.navigate('Trends', { groupKey }, { pop: true })}
    />
  );
}
