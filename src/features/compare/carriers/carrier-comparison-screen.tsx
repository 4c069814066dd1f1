import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import {
  getCarrierNames,
  listCarrierOmissions,
  listCarrierRows,
} from '@/components/domain/carriers/carrier-presentation';
import { getPeriodLabel } from '@/components/domain/dead-zones/dead-zone-presentation';
import { MeasurementNote } from '@/components/domain/measurement-note';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import type { CarrierComparison } from '@/modules/analysis/carriers/carrier-comparison';

import { ChangeLegend } from '../change-map';
import { SideBySideTable } from '../comparison-table';
import { OmissionsNotice } from '../omissions-notice';
import { CarrierComparisonLoader } from './carrier-comparison-loader';
import { CarrierConclusion } from './carrier-conclusion';
import { CarrierMap } from './carrier-map';

export function CarrierComparisonScreen({
  route,
  navigation,
}: ScreenProps<'CarrierComparison'>): ReactElement {
  const formatters = useFormatters();
  const shareButton = (
    <IconButton
      icon={Share}
      label="Share as image"
      onPress={() => navigation.navigate('CarrierImage', route.params)}
    />
  );

  function renderScreen(comparison: CarrierComparison): ReactElement {
    const names = getCarrierNames(comparison);
    const omissions = listCarrierOmissions(formatters, comparison);
    return (
      <Screen
        header={<StackHeader title="Carriers" onBack={navigation.goBack} trailing={shareButton} />}
      >
        <CarrierConclusion comparison={comparison}>
          <Button
            variant="surface"
            icon={RotateCw}
            label="Record another drive"
            onPress={() => navigation.navigate('SurveySetup', { surveyType: 'drive' })}
          />
        </CarrierConclusion>
        <CarrierMap
          comparison={comparison}
          layout="embedded"
          onExpand={() => navigation.navigate('CarrierMap', route.params)}
        />
        <ChangeLegend distancesM={comparison.distancesM} names={names} />
        <SideBySideTable
          caption={getPeriodLabel(route.params.periodDays)}
          runLabels={names}
          rows={listCarrierRows(formatters, comparison)}
        />
        <OmissionsNotice omissions={omissions} />
        <MeasurementNote timeSpan={comparison.timeSpan} />
      </Screen>
    );
  }

  return <CarrierComparisonLoader {...route.params} renderScreen={renderScreen} />;
}
