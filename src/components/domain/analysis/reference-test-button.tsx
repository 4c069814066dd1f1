import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices, useStores } from '@/hooks/app-context';
import { useActiveTestType } from '@/hooks/use-active-test-type';
import { useNetworkState } from '@/hooks/use-network-type';
import { useOpenStartScreen } from '@/hooks/use-open-start-screen';
import { useServers } from '@/hooks/use-servers';
import {
  planReferenceTest,
  type ReferenceTestBlocker,
} from '@/modules/measurement/speed-test/reference-test';
import type { SpeedTest } from '@/modules/model/test-record';

const BLOCKER_NOTICES: Record<ReferenceTestBlocker, { title: string; message: string }> = {
  expired: {
    title: 'This test is over an hour old',
    message:
      'Speeds change through the day. Test again in the same spot first, then beside the router.',
  },
  serverMissing: {
    title: 'This test’s server is no longer listed',
    message:
      'Both tests need the same server. Test again in the same spot first, then beside the router.',
  },
  notOnWifi: { title: 'You’re not on Wi-Fi', message: 'Join the Wi-Fi that the first test used.' },
  differentWifi: {
    title: 'You’re on a different Wi-Fi',
    message: 'Join the Wi-Fi that the first test used.',
  },
  anotherTestActive: {
    title: 'Another test is in progress',
    message: 'One test runs at a time. Finish that one first.',
  },
};

type ReferenceTestSheetProps = { originalTest: SpeedTest; onClose: () => void };

function ReferenceTestSheet({ originalTest, onClose }: ReferenceTestSheetProps): ReactElement {
  const { clock } = useServices();
  const { speedTestStore } = useStores();
  const { builtInServers, customServers } = useServers();
  const plan = planReferenceTest(originalTest, {
    servers: [...builtInServers, ...customServers],
    network: useNetworkState(),
    nowMs: clock.getWallTimeMs(),
    isAnotherTestActive: useActiveTestType() !== null,
  });
  const openStartScreen = useOpenStartScreen();

  function openNewTest(): void {
    onClose();
    openStartScreen();
  }

  function startTest(): void {
    if (plan.blocker !== null) return;
    openNewTest();
    speedTestStore.getState().startTest(plan.server, plan.options, originalTest.id);
  }

  const needsNewOriginal = plan.blocker === 'expired' || plan.blocker === 'serverMissing';
  return (
    <Sheet title="Test beside the router" onClose={onClose}>
      <Text color="secondary">
        A second test shows whether Wi-Fi or the connection itself is the cause.
      </Text>
      {plan.blocker === null ? (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Footprints} />}
            title="Walk to your router"
            subtitle="Stand a step or two away, with nothing in between. With mesh Wi-Fi, go to the main unit."
          />
          <ListRow
            leading={<IconTile icon={Wifi} />}
            title="Stay on the same Wi-Fi"
            subtitle="Give your phone a few seconds to settle there."
          />
          <ListRow
            leading={<IconTile icon={Gauge} />}
            title="Repeat the test"
            subtitle={`It uses ${plan.server.name} again, with the same settings.`}
          />
        </ListCard>
      ) : (
        <Notice icon={Info} tone="fair" {...BLOCKER_NOTICES[plan.blocker]} />
      )}
      {needsNewOriginal ? (
        <Button label="New test" onPress={openNewTest} />
      ) : (
        <Button label="I’m there, start" onPress={startTest} isDisabled={plan.blocker !== null} />
      )}
    </Sheet>
  );
}

/** Guides the user to the router, and repeats `originalTest` there. */
export function ReferenceTestButton({ originalTest }: { originalTest: SpeedTest }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Test beside the router"
        icon={Router}
        variant="surface"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReferenceTestSheet originalTest={originalTest} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
