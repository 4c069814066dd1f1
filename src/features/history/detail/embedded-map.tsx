import type { ReactElement } from 'react';

import { RouteMap } from '@/components/map/route-map';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import type { TestMap } from './use-test-map';

type EmbeddedMapProps = Pick<TestMap, 'mapProps'> & { testId: string };

export function EmbeddedMap({ testId, mapProps }: EmbeddedMapProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (mapProps === null) return null;
  return (
    <RouteMap
      {...mapProps}
      layout="embedded"
      onExpand={() => navigation.navigate('FullScreenMap', { testId })}
    />
  );
}
