import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { ReportButton } from '@/components/domain/report-button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useTrips } from '@/hooks/use-trips';
import type { TripFilter } from '@/modules/trips/trip-filter';

import { CarrierRows } from './carrier-rows';
import { TripFilterBar } from './trip-filter-bar';
import { TripLoadProgress } from './trip-load-progress';
import { useFilteredZones } from './use-filtered-zones';
import { useFirstTripPrompt } from './use-first-trip-prompt';
import { ZoneExportSheet } from './zone-export-sheet';
import { ZoneOverview } from './zone-overview';

export function DeadZonesScreen({ navigation }: ScreenProps<'DeadZones'>): ReactElement {
  const formatters = useFormatters();
  const prompt = useFirstTripPrompt();
  const [filter, setFilter] = useState<TripFilter>({});
  const [isExportOpen, setIsExportOpen] = useState(false);
  const tripLoad = useTrips();
  const { trips, unreadableCount, retryLoad } = tripLoad;
  const zones = useFilteredZones(trips, filter);

  function renderContent(): ReactElement | null {
    if (trips === null || zones === null) return <TripLoadProgress tripLoad={tripLoad} />;
    if (trips.length === 0) return unreadableCount === 0 ? <StateView {...prompt} /> : null;
    return (
      <>
        <TripFilterBar trips={trips} filter={filter} onChange={setFilter} />
        {zones.analysis.tripCount > 0 ? (
          <ZoneOverview {...zones}>
            <CarrierRows trips={trips} filter={filter} />
          </ZoneOverview>
        ) : (
          <StateView
            icon={CalendarOff}
            title="No trips match"
            message="No walk or drive has this period and carrier."
            action={{ label: 'Show all trips', onPress: () => setFilter({}) }}
          />
        )}
      </>
    );
  }

  const exportButton = zones !== null && zones.analysis.outageDurationMs > 0 && (
    <IconButton icon={Share} label="Export dead zones" onPress={() => setIsExportOpen(true)} />
  );

  return (
    <Screen
      header={<StackHeader title="Dead zones" onBack={navigation.goBack} trailing={exportButton} />}
      footer={
        zones !== null &&
        zones.analysis.tripCount > 0 && <ReportButton subject={{ kind: 'trips', filter }} />
      }
    >
      {unreadableCount > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="fair"
          title={`Couldn’t read ${formatters.formatCount(unreadableCount, 'trip')}`}
          message="Some outages may be missing here."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      )}
      {renderContent()}
      {isExportOpen && zones !== null && (
        <ZoneExportSheet
          analysis={zones.analysis}
          filter={zones.filter}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
