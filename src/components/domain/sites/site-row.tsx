import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { SiteGroup } from '@/modules/sites/site-groups';

import { GradeBadge } from '../badge';
import { describeSiteGroup } from './site-presentation';
import { useSiteConclusion } from './use-site-conclusion';
import { FloorThumbnail } from '../floor-plan/floor-thumbnail';

/** A site's name and conclusion. It opens the site. */
export function SiteRow({ group }: { group: SiteGroup }): ReactElement {
  const navigation = useAppNavigation();
  const { conclusion, presentation } = useSiteConclusion(group);
  const { name, icon } = describeSiteGroup(group);
  return (
    <ListRow
      leading={
        conclusion?.kind === 'floor' ? (
          <FloorThumbnail test={conclusion.test} />
        ) : (
          <IconTile icon={icon} />
        )
      }
      title={name}
      subtitle={conclusion === null ? 'No rooms surveyed yet' : presentation?.title}
      badge={conclusion?.grade && <GradeBadge grade={conclusion.grade} />}
      trailing={null}
      onPress={() => navigation.navigate('Site', { groupKey: group.key })}
    />
  );
}
