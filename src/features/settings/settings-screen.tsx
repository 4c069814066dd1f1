import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement, ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';

import { CellularUseRow } from './cellular-use-row';
import { GradeThresholdsSection } from './grade-thresholds-section';

const UNIT_OPTIONS = [
  { value: 'mbit', label: 'Mbit/s' },
  { value: 'mbyte', label: 'MB/s' },
] as const;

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
          <CellularUseRow />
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
          leading={<IconTile icon={CircleQuestionMark} />}
          title="Help"
          subtitle="Which test to use, and your own server"
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title="Privacy"
          subtitle="What leaves this phone, and when"
          onPress={() => navigation.navigate('Privacy')}
        />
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
