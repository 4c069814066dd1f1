import type { ReactElement } from 'react';

import {
  describeCarrierBasis,
  getCarrierNames,
} from '@/components/domain/carriers/carrier-presentation';
import { NO_VERTICAL_INSETS } from '@/components/map/route-map';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { CarrierComparison } from '@/modules/analysis/carriers/carrier-comparison';

import { ChangeLegend, NAMED_MAP_TITLE } from '../change-map';
import { CarrierComparisonLoader } from './carrier-comparison-loader';
import { CarrierMap } from './carrier-map';

export function CarrierMapScreen({ route, navigation }: ScreenProps<'CarrierMap'>): ReactElement {
  const formatters = useFormatters();

  function renderScreen(comparison: CarrierComparison): ReactElement {
    return (
      <Screen
        isScrollable={false}
        header={<StackHeader title={NAMED_MAP_TITLE} onBack={navigation.goBack} />}
        footer={
          <>
            <ChangeLegend distancesM={comparison.distancesM} names={getCarrierNames(comparison)} />
            <Text variant="caption" color="secondary" isCentered>
              {describeCarrierBasis(formatters, comparison)}
            </Text>
          </>
        }
      >
        <CarrierMap comparison={comparison} layout="fullScreen" insets={NO_VERTICAL_INSETS} />
      </Screen>
    );
  }

  return <CarrierComparisonLoader {...route.params} renderScreen={renderScreen} />;
}
