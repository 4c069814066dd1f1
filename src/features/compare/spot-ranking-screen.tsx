import House from 'lucide-react-native/icons/house';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeShareBar } from '@/components/domain/grade-share-bar';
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
import { type RankedSpot, rankSpots } from '@/modules/analysis/assessment/spots';
import { formatReplyLatency } from '@/modules/format/reply-latency';

import { CardList } from './card-list';
import { TestSummary } from './test-summary';

function SpotSummary({ spot, rank }: { spot: RankedSpot; rank: number }): ReactElement {
  const { test, gradeShares, medianLatencyMs } = spot;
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
        headline={formatReplyLatency(useFormatters(), medianLatencyMs)}
      />
      <GradeShareBar shares={gradeShares} hasLegend />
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
        introduction="Each spot’s latest survey, best first. A mesh node belongs in a good spot on the way to a poor one, not in the poor one."
        items={spots}
        getKey={({ test }) => test.id}
        onSelect={({ test }) => navigation.push('TestDetail', { testId: test.id })}
        renderContent={(spot, index) => <SpotSummary spot={spot} rank={index + 1} />}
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
