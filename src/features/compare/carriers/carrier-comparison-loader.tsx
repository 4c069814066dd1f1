import CardSim from 'lucide-react-native/icons/card-sim';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { describeCarrierComparison } from '@/components/domain/carriers/carrier-presentation';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { LoadingView, StateView } from '@/components/ui/state-view';
import { useFormatters, useServices } from '@/hooks/app-context';
import { type CarrierSelection, useAppNavigation } from '@/hooks/use-app-navigation';
import { useCarrierComparison } from '@/hooks/use-carrier-comparison';
import { useTrips } from '@/hooks/use-trips';
import type { CarrierComparison } from '@/modules/analysis/carriers/carrier-comparison';
import { filterTrips } from '@/modules/trips/trip-filter';

type CarrierComparisonLoaderProps = CarrierSelection & {
  renderScreen: (comparison: CarrierComparison) => ReactElement;
};

/** Renders every state in which two carriers cannot be compared yet. */
export function CarrierComparisonLoader({
  carriers,
  periodDays,
  renderScreen,
}: CarrierComparisonLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { clock } = useServices();
  const { trips, unreadableCount, retryLoad } = useTrips();
  const periodTrips = trips && filterTrips(trips, { periodDays }, clock.getWallTimeMs());
  const comparison = useCarrierComparison(periodTrips, carriers);
  const driveAction = {
    label: 'Record a drive',
    onPress: () => navigation.navigate('SurveySetup', { surveyType: 'drive' }),
  };

  function renderState(content: ReactElement): ReactElement {
    return (
      <Screen header={<StackHeader title="Carriers" onBack={navigation.goBack} />}>
        {content}
      </Screen>
    );
  }

  if (unreadableCount > 0) {
    return renderState(
      <StateView
        icon={TriangleAlert}
        tone="fair"
        title="Couldn’t read every trip"
        message="A missing trip could change the answer."
        action={{ label: 'Try again', onPress: retryLoad }}
      />,
    );
  }
  if (carriers === null) {
    return renderState(
      <StateView
        icon={CardSim}
        title="Try a second carrier"
        message="Take the same route on each. If you already did, open a trip in History and set its carrier under Details."
        action={driveAction}
      />,
    );
  }
  if (comparison === null) return renderState(<LoadingView label="Comparing your trips…" />);
  if (comparison.outcome === 'noOverlap') {
    const { icon, title, evidence } = describeCarrierComparison(formatters, comparison);
    return renderState(
      <StateView icon={icon} title={title} message={evidence} action={driveAction} />,
    );
  }
  return renderScreen(comparison);
}
