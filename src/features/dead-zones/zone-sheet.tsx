import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import {
  describeZoneExtent,
  describeZoneFrequency,
  describeZoneStatus,
} from '@/components/domain/dead-zones/dead-zone-presentation';
import { ListCard } from '@/components/ui/card';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters, useServices } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCopyText } from '@/hooks/use-copy-text';
import type { DeadZone } from '@/modules/analysis/dead-zones/dead-zones';
import { formatCoordinates } from '@/modules/format/coordinates';

import { PassRow } from './pass-row';

type ZoneSheetProps = {
  zone: DeadZone;
  zoneNumber: number;
  onShowOnMap: () => void;
  onClose: () => void;
};

export function ZoneSheet({
  zone,
  zoneNumber,
  onShowOnMap,
  onClose,
}: ZoneSheetProps): ReactElement {
  const { linkOpener, logger } = useServices();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const copyText = useCopyText();
  const title = `Dead zone ${zoneNumber}`;
  // Maps apps read only decimal points, whatever the locale.
  const coordinatesText = formatCoordinates(zone);

  function openMapsApp(): void {
    linkOpener.openMapsApp(zone, title).catch((error: unknown) => {
      logger.logError('linkOpener.openMapsApp failed', error);
      showErrorToast('Couldn’t open a maps app', { description: 'Copy the coordinates instead.' });
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">
        {describeZoneFrequency(formatters, zone)} · {describeZoneExtent(formatters, zone)}
      </Text>
      <ConclusionBanner {...describeZoneStatus(formatters, zone)} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={MapIcon} />}
          title="Show on the map"
          onPress={onShowOnMap}
        />
        <ListRow
          leading={<IconTile icon={Copy} />}
          title="Copy coordinates"
          subtitle={
            zone.isPositionEstimated
              ? `${coordinatesText} · estimated without GPS`
              : coordinatesText
          }
          trailing={null}
          onPress={() => void copyText(coordinatesText, 'Coordinates copied')}
        />
        <ListRow
          leading={<IconTile icon={ExternalLink} />}
          title="Open in a maps app"
          trailing={null}
          onPress={openMapsApp}
        />
      </ListCard>
      <Section title={`${formatters.formatInteger(zone.passes.length)} passes`}>
        <PagedListCard
          items={zone.passes}
          renderRow={(pass) => (
            <PassRow
              key={`${pass.test.id} ${pass.timestamp}`}
              pass={pass}
              onPress={() => navigation.navigate('TestDetail', { testId: pass.test.id })}
            />
          )}
        />
      </Section>
    </Sheet>
  );
}
