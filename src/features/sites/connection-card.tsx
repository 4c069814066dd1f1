import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';

import { ContractedSpeedRow } from '@/components/domain/sites/contracted-speed-row';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { SiteGroup } from '@/modules/sites/site-groups';

/** A site's contracted speeds, and the link to its trends. */
export function ConnectionCard({ group }: { group: SiteGroup }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ContractedSpeedRow group={group} />
      <ListRow
        leading={<IconTile icon={ChartScatter} />}
        title="Trends"
        subtitle="Speeds and drops over time"
        onPress={() => navigation.navigate('Trends', { groupKey: group.key })}
      />
    </ListCard>
  );
}
