import Database from 'lucide-react-native/icons/database';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import type { LoadedTest } from '@/components/domain/test-loader';
import { Notice } from '@/components/ui/notice';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { findProbeGap } from '@/modules/analysis/assessment/survey-assessment';
import type { Coordinates } from '@/modules/model/position';
import { getDriveMode, type RouteSurvey } from '@/modules/model/test-record';

import { SpeedSampleSection, StallSection } from './drive-sections';
import { RouteSegmentList } from './route-segment-list';
import { SurveyLatencyCard, SurveySummaryCard } from './survey-cards';
import { SurveyConclusionBanner } from './survey-conclusion-banner';
import { EmbeddedMap, useTestMap } from './test-map';

export type RouteSectionProps = LoadedTest<RouteSurvey> & {
  onShowOnMap: (positions: Coordinates[]) => void;
};

/** Holds the graph's selection, so that dragging over the graph re-renders nothing below. */
function RouteOverview({ test, onShowOnMap }: RouteSectionProps): ReactElement {
  const { mapProps, degradedSegments, selection } = useTestMap(test);
  const hasEnoughProbes = findProbeGap(test.surveySummary) === null;
  return (
    <>
      <EmbeddedMap testId={test.id} mapProps={mapProps} />
      {mapProps === null && (
        <Notice
          icon={MapPinOff}
          tone="none"
          title="No route to show"
          message="The phone had no GPS position during this survey. Everything else was recorded."
        />
      )}
      <SurveySummaryCard test={test} />
      <SurveyLatencyCard test={test} selection={selection} />
      {(hasEnoughProbes || degradedSegments.length > 0) && (
        <RouteSegmentList
          testId={test.id}
          segments={degradedSegments}
          onSelect={({ path }) => onShowOnMap(path)}
        />
      )}
    </>
  );
}

/** The results of a coverage survey or a drive. */
export function RouteDetail({ test, events }: LoadedTest<RouteSurvey>): ReactElement {
  const navigation = useAppNavigation();
  const driveMode = getDriveMode(test);
  const sectionProps: RouteSectionProps = {
    test,
    events,
    onShowOnMap: (focusPositions) =>
      navigation.navigate('FullScreenMap', { testId: test.id, focusPositions }),
  };

  return (
    <>
      <SurveyConclusionBanner test={test} />
      <RouteOverview {...sectionProps} />
      {test.surveySummary.wasDataLimitReached && (
        <Notice
          icon={Database}
          tone="fair"
          title="The data limit was reached"
          message={`${driveMode === 'stream' ? 'Streaming' : 'Speed tests'} stopped there. Connection quality was recorded for the whole drive.`}
        />
      )}
      {driveMode === 'speed30' && <SpeedSampleSection {...sectionProps} />}
      {driveMode === 'stream' && <StallSection {...sectionProps} />}
    </>
  );
}
