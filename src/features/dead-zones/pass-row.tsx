import type { ReactElement } from 'react';

import { describePass } from '@/components/domain/dead-zones/dead-zone-presentation';
import { getGradeStyle } from '@/components/domain/grade-presentation';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/app-context';
import { hasOutage } from '@/modules/analysis/dead-zones/dead-zones';
import type { ZonePass } from '@/modules/analysis/dead-zones/zone-passes';
import { getTestTitle } from '@/modules/format/test-title';
import { getTestCarrier } from '@/modules/model/carrier';

export function PassRow({ pass, onPress }: { pass: ZonePass; onPress: () => void }): ReactElement {
  const formatters = useFormatters();
  const grade = hasOutage(pass) ? 'none' : 'good';
  return (
    <ListRow
      leading={<IconTile {...getGradeStyle(grade)} />}
      title={describePass(formatters, pass)}
      subtitle={`${formatters.formatDateTime(pass.timestamp)} · ${getTestCarrier(pass.test) ?? getTestTitle(pass.test)}`}
      onPress={onPress}
    />
  );
}
