import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import { type ReactElement, useState } from 'react';

import { MoveTestsSheet } from '@/components/domain/sites/move-tests-sheet';
import { Notice } from '@/components/ui/notice';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEditableRecords } from '@/hooks/use-can-edit-record';
import { getSiteGroupKey, type SiteGroup } from '@/modules/sites/site-groups';

/** Offers to move the rooms of a network into a site. */
export function NetworkGroupNotice({
  group,
}: {
  group: SiteGroup & { kind: 'network' };
}): ReactElement | null {
  const navigation = useAppNavigation();
  const rooms = useEditableRecords(group.tests).filter(({ type }) => type === 'room');
  const [isMoving, setIsMoving] = useState(false);
  if (rooms.length === 0) return null;

  return (
    <>
      <Notice
        icon={MapPinHouse}
        tone="accent"
        title="These rooms have no place yet"
        message="They’re grouped by their network. A place has its own name, and can hold floor plans."
        action={{ label: 'Move to a place', onPress: () => setIsMoving(true) }}
      />
      {isMoving && (
        <MoveTestsSheet
          testIds={rooms.map(({ id }) => id)}
          currentSiteId={null}
          wifiName={group.networkType === 'wifi' ? group.networkName : null}
          onMoved={(siteId) => navigation.setParams({ groupKey: getSiteGroupKey(siteId) })}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
