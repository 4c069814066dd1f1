import type { ReactElement } from 'react';

import {
  describeDeadZones,
  getCarrierLabel,
  getPeriodLabel,
} from '@/components/domain/dead-zones/dead-zone-presentation';
import { ExportFormatRow } from '@/components/domain/export-format-row';
import { ListCard } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters, useServices } from '@/hooks/app-context';
import type { DeadZoneAnalysis } from '@/modules/analysis/dead-zones/dead-zones';
import { exportDeadZones } from '@/modules/export/dead-zone-export';
import { EXPORT_FORMATS } from '@/modules/export/export-file';
import type { TripFilter } from '@/modules/trips/trip-filter';

type ZoneExportSheetProps = { analysis: DeadZoneAnalysis; filter: TripFilter; onClose: () => void };

export function ZoneExportSheet({ analysis, filter, onClose }: ZoneExportSheetProps): ReactElement {
  const { clock } = useServices();
  const formatters = useFormatters();
  const description = [
    'Recorded with Wayping',
    getCarrierLabel(filter.carrier),
    getPeriodLabel(filter.periodDays),
    describeDeadZones(formatters, analysis).evidence,
  ].join(' · ');

  return (
    <Sheet title="Export dead zones" onClose={onClose}>
      <ListCard>
        {EXPORT_FORMATS.map((format) => (
          <ExportFormatRow
            key={format}
            format={format}
            createFile={(task) =>
              exportDeadZones(
                { ...task, formatters },
                { analysis, description, nowMs: clock.getWallTimeMs() },
                format,
              )
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary">
        The file says where and when you lost connection. It leaves out the rest of your routes.
      </Text>
    </Sheet>
  );
}
