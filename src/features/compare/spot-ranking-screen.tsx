import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTypicalLatency } from '@/components/domain/analysis/compared-metric-presentation';
import { GradeShareBar } from '@/components/domain/grade-share-bar';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { Button } from '@/components/ui/button';
import { IconLabel } from '@/components/ui/icon-label';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { radii, sizes, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import {
  getTypicalLatencyMs,
  type RankedSpot,
  rankSpots,
} from '@/modules/analysis/assessment/spots';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';

import { CardList } from './card-list';
import { TestSummary } from './test-summary';

function SpotSummary({ test, rank }: RankedSpot): ReactElement {
  const formatters = useFormatters();
  const { lossRatio } = getConnectionTotals(test.surveySummary);
  const rankTile = (
    <View style={[styles.rankTile, { backgroundColor: useTheme().tones.accent.tint }]}>
      <Text variant="heading" color="accent" isCentered>
        {rank}
      </Text>
    </View>
  );

  return (
    <>
      <TestSummary
        test={test}
        leading={rankTile}
        headline={formatTypicalLatency(formatters, getTypicalLatencyMs(test))}
      />
      <GradeShareBar shares={test.surveySummary.gradeShares} hasLegend />
      {lossRatio > 0 && (
        <IconLabel
          icon={TriangleAlert}
          iconColor="fair"
          label={`${formatters.formatPercent(lossRatio)} of replies lost`}
        />
      )}
      {test.roomSummary.wasWifiLost && (
        <IconLabel icon={WifiOff} iconColor="poor" label="Wi-Fi lost here" />
      )}
    </>
  );
}

export function SpotRankingScreen({ navigation }: ScreenProps<'SpotRanking'>): ReactElement {
  const tests = useFinishedTests();
  const spots = useMemo(() => rankSpots(tests), [tests]);
  const header = <StackHeader title="Spot ranking" onBack={navigation.goBack} />;
  const surveyAction = {
    label: 'Survey a spot',
    onPress: () => navigation.navigate('SurveySetup', { surveyType: 'room' }),
  };

  if (spots.length === 0) {
    return (
      <Screen header={header}>
        <StateView
          icon={House}
          title="No spots to rank yet"
          message="Survey a few rooms to see where your connection is best."
          action={surveyAction}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false} footer={<Button {...surveyAction} />}>
      <CardList
        introduction="Spots that keep their connection come first, then the quickest. A mesh node belongs in a good spot on the way to a poor one, not in the poor one."
        items={spots}
        getKey={({ test }) => test.id}
        onSelect={({ test }) => navigation.push('TestDetail', { testId: test.id })}
        getHeading={({ test, rank }) =>
          rank === 1 ? NETWORK_PRESENTATIONS[test.networkType].label : null
        }
        renderContent={(spot) => <SpotSummary {...spot} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rankTile: {
    borderRadius: radii.tile,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
