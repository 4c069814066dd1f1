import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';

import { summarizeCarrierComparison } from '@/components/domain/carriers/carrier-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters, useServices } from '@/hooks/app-context';
import { type CarrierSelection, useAppNavigation } from '@/hooks/use-app-navigation';
import { useCarrierComparison } from '@/hooks/use-carrier-comparison';
import { isSameCarrier, listCarriers } from '@/modules/model/carrier';
import { filterTrips, type TripFilter } from '@/modules/trips/trip-filter';
import type { Trip } from '@/modules/trips/trip-record';

function CarrierRow({ trips, ...selection }: CarrierSelection & { trips: Trip[] }): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const comparison = useCarrierComparison(trips, selection.carriers);
  const prompt = {
    title: 'Compare carriers',
    subtitle: selection.carriers ? 'Comparing your trips…' : 'Take this route on a second carrier',
  };
  return (
    <ListRow
      {...(comparison ? summarizeCarrierComparison(formatters, comparison) : prompt)}
      leading={<IconTile icon={GitCompareArrows} />}
      onPress={() => navigation.navigate('CarrierComparison', selection)}
    />
  );
}

type CarrierRowsProps = { trips: readonly Trip[]; filter: TripFilter };

/** Compares the filter's carrier, or else the latest one, with each other carrier of the period. */
export function CarrierRows({ trips, filter }: CarrierRowsProps): ReactElement {
  const { periodDays } = filter;
  const periodTrips = filterTrips(trips, { periodDays }, useServices().clock.getWallTimeMs());
  const carriers = listCarriers(periodTrips.map(({ test }) => test));
  const ownCarrier = filter.carrier ?? carriers[0] ?? '';
  const otherCarriers = carriers.filter((carrier) => !isSameCarrier(carrier, ownCarrier));
  const rowProps = { trips: periodTrips, periodDays };
  return (
    <ListCard>
      {otherCarriers.length === 0 && <CarrierRow {...rowProps} carriers={null} />}
      {otherCarriers.map((carrier) => (
        <CarrierRow key={carrier} {...rowProps} carriers={[ownCarrier, carrier]} />
      ))}
    </ListCard>
  );
}
