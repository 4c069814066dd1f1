import type { ReactElement } from 'react';

import { getGradeStyle } from '@/components/domain/grade-presentation';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/app-context';
import { hasOutage, sumOutageDurationsMs } from '@/modules/dead-zones/dead-zones';
import type { ZonePass } from '@/modules/dead-zones/zone-passes';
import { getTestTitle } from '@/modules/format/test-title';
import { getTestCarrier } from '@/modules/model/carrier';

export function PassRow({ pass, onPress }: { pass: ZonePass; onPress: () => void }): ReactElement {
  const { formatDateTime, formatDuration } = useFormatters();
  const grade = hasOutage(pass) ? 'none' : 'good';
  return (
    <ListRow
      leading={<IconTile {...getGradeStyle(grade)} />}
      title={
        hasOutage(pass)
          ? `No connection for ${formatDuration(sumOutageDurationsMs(pass.outages))}`
          : 'Stayed connected'
      }
      subtitle={`${formatDateTime(pass.timestamp)} · ${getTestCarrier(pass.test) ?? getTestTitle(pass.test)}`}
      onPress={onPress}
    />
  );
}
