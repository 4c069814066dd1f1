import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import { sumMonthlyCellularBytes } from '@/modules/history/monthly-cellular-use';

import { GradeThresholdsSection } from './grade-thresholds-section';

const UNIT_OPTIONS = [
  { value: 'mbit', label: 'Mbit/s' },
  { value: 'mbyte', label: 'MB/s' },
] as const;

function CellularDataRow(): ReactElement {
  const { clock } = useServices();
  const { formatBytes } = useFormatters();
  const byteCount = useStore(useStores().historyStore, (state) =>
    sumMonthlyCellularBytes(state.testsById.values(), clock.getWallTimeMs()),
  );
  return (
    <ListRow
      leading={<IconTile icon={Database} />}
      title="Cellular data this month"
      value={formatBytes(byteCount).text}
      subtitle="Used by your tests, including deleted and synced ones."
    />
  );
}

export function SettingsScreen({ accountSection }: { accountSection: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const [units, setUnits] = useSetting('units');

  return (
    <Screen header={<TabHeader title="Settings" />}>
      {accountSection}
      <Section title="Speed units" footnote="1 MB/s is 8 Mbit/s, the unit that providers quote.">
        <SegmentedControl
          label="Speed units"
          options={UNIT_OPTIONS}
          selectedValue={units}
          onChange={setUnits}
        />
      </Section>
      <Section title="Testing">
        <ListCard>
          <CellularDataRow />
          <ListRow
            leading={<IconTile icon={Sun} />}
            title="The screen stays awake"
            subtitle="Only while a test runs. Locking the phone or leaving the app pauses a survey and cancels a speed test."
          />
        </ListCard>
      </Section>
      <GradeThresholdsSection />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Info} />}
          title="About Wayping"
          subtitle="How the tests measure, and credits"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
