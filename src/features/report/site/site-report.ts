import { describeFloorConclusion } from '@/components/domain/floor-plan/floor-conclusion-presentation';
import { describeSpotsConclusion } from '@/components/domain/sites/site-conclusion-presentation';
import { concludeSite, type SiteConclusion } from '@/modules/analysis/assessment/site-conclusion';
import { rankSpots } from '@/modules/analysis/assessment/spots';
import { redactTest } from '@/modules/export/report/name-redaction';
import type { Formatters } from '@/modules/format/formatters';
import { getPointSpeed } from '@/modules/model/current-points';
import { hasNoConnection } from '@/modules/model/point-totals';
import { getMedianSpeed } from '@/modules/model/survey-summary';
import type { FloorPlanSurvey, RoomSurvey, Test } from '@/modules/model/test-record';
import type { SiteGroup } from '@/modules/sites/site-groups';
import { listSurveyedFloors } from '@/modules/sites/surveyed-floors';

import type { Figure, ReportConclusion } from '../document/blocks';
import type { HtmlContent } from '../document/html';
import type { ReportContent, ReportContext } from '../report-content';
import { type LoadedFloor, loadFloor, renderFloorSection } from './floor-section';
import { listRoomChanges, renderRoomChangeTable, renderRoomTable } from './room-section';

const FLOOR_METHOD =
  'At each point, the author stood still while the phone measured latency, download and upload against an iperf3 server, which tests only the Wi-Fi if it is on the local network. The author marked the positions on the plan by hand. Colours between the points are estimates, and ground far from any point is blank. The map shows measured speed, not signal strength.';
const ROOM_METHOD =
  'In each room, the phone timed a reply from a server on the internet every 2 seconds. A speed is a short TCP transfer with an iperf3 server. Rooms that keep their connection rank first, then the fastest. Each room shows its latest survey.';
const NO_SURVEY_CONCLUSION: ReportConclusion = {
  tone: 'none',
  title: 'Nothing surveyed here yet',
  evidence: 'No room or floor has a result.',
};

function describeSite(
  formatters: Formatters,
  conclusion: SiteConclusion | null,
  floors: readonly LoadedFloor[],
): ReportConclusion {
  if (conclusion !== null && conclusion.kind !== 'floor')
    return describeSpotsConclusion(formatters, conclusion);

  const floor = floors.find(({ test }) => test === conclusion?.test);
  if (floor === undefined) return NO_SURVEY_CONCLUSION;
  const presentation = describeFloorConclusion(formatters, floor.conclusion);
  return floors.length === 1
    ? presentation
    : { ...presentation, evidence: `${floor.name}: ${presentation.evidence}` };
}

function summarizeResults(
  { formatInteger, formatSpeed }: Formatters,
  floors: readonly LoadedFloor[],
  rooms: readonly RoomSurvey[],
): Pick<ReportContent, 'figures' | 'caveats'> {
  const points = floors.flatMap((floor) => floor.points);
  const speeds = [
    ...points.map((point) => getPointSpeed(point, 'download')),
    ...rooms.map(({ surveySummary }) => getMedianSpeed(surveySummary, 'download')),
  ];
  const measuredSpeeds = speeds
    .filter(({ value }) => value !== null)
    .sort((first, second) => (first.value ?? 0) - (second.value ?? 0));
  const unmeasuredCount = speeds.length - measuredSpeeds.length;
  const hasConnectionFailure =
    points.some(hasNoConnection) ||
    rooms.some(({ roomSummary }) => roomSummary.speedFailureReason === 'noConnection');
  const formatSpeedAt = (index: number): Omit<Figure, 'label'> =>
    formatSpeed(measuredSpeeds.at(index)?.value ?? null, measuredSpeeds.at(index)?.isLowerBound);
  const countFigures = Object.entries({ Points: points.length, Rooms: rooms.length })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => ({ label, value: formatInteger(count) }));

  return {
    figures: [
      ...countFigures,
      { label: 'Fastest download', ...formatSpeedAt(-1) },
      {
        label: 'Slowest download',
        ...(hasConnectionFailure ? { value: 'No connection' } : formatSpeedAt(0)),
      },
    ],
    caveats: [
      unmeasuredCount > 0 &&
        `Download has no result in ${formatInteger(unmeasuredCount)} of ${formatInteger(speeds.length)} spots.`,
      rooms.some(({ roomSummary }) => roomSummary.isLocalServer) &&
        'Speeds to a server on the local network describe the Wi-Fi, not the internet connection.',
    ],
  };
}

function redactTests({ redactor, timeSlicer }: ReportContext, group: SiteGroup): Promise<Test[]> {
  return timeSlicer.mapItems(group.tests, (test) => redactTest(test, redactor));
}

export async function buildSiteReport(
  context: ReportContext,
  group: SiteGroup,
): Promise<ReportContent> {
  const { formatters, stores } = context;
  const tests = await redactTests(context, group);
  const surveyedFloors = listSurveyedFloors(
    { ...group, tests },
    stores.siteStore.getState().floors,
  );
  const conclusion = concludeSite(tests, surveyedFloors);
  const decidingSurvey = conclusion?.kind === 'floor' ? conclusion.test : null;
  // The floor that the conclusion is about goes on the first page.
  const floorSurveys = new Set(
    [decidingSurvey, ...surveyedFloors.map(({ test }) => test)].filter((test) => test !== null),
  );

  const floors: LoadedFloor[] = [];
  const floorSections: HtmlContent[] = [];
  for (const test of floorSurveys) {
    const floor = await loadFloor(context, test, tests);
    floors.push(floor);
    floorSections.push(await renderFloorSection(context, floor, test !== decidingSurvey));
    context.onProgress(floors.length / floorSurveys.size);
  }

  const spots = rankSpots(tests);
  const rooms = spots.map(({ test }) => test);
  const roomChanges = await listRoomChanges(context, spots, tests);
  const roomSections = [
    await renderRoomTable(context, spots),
    await renderRoomChangeTable(context, roomChanges),
  ];
  const { figures, caveats } = summarizeResults(formatters, floors, rooms);
  if (floors.length < surveyedFloors.length) caveats.push('Not every floor was surveyed.');

  return {
    tests: [
      ...floorSurveys,
      ...floors.flatMap(({ previous }) => previous?.test ?? []),
      ...rooms,
      ...roomChanges.map(({ before }) => before),
    ],
    conclusion: describeSite(formatters, conclusion, floors),
    figures,
    caveats,
    sections:
      decidingSurvey === null ? [roomSections, floorSections] : [floorSections, roomSections],
    methodParagraphs: [floors.length > 0 && FLOOR_METHOD, rooms.length > 0 && ROOM_METHOD],
  };
}

export async function buildFloorReport(
  context: ReportContext,
  group: SiteGroup,
  test: FloorPlanSurvey,
): Promise<ReportContent> {
  const floor = await loadFloor(
    context,
    redactTest(test, context.redactor),
    await redactTests(context, group),
  );
  return {
    tests: floor.previous === null ? [test] : [test, floor.previous.test],
    conclusion: describeFloorConclusion(context.formatters, floor.conclusion),
    ...summarizeResults(context.formatters, [floor], []),
    sections: await renderFloorSection(context, floor, false),
    methodParagraphs: [FLOOR_METHOD],
  };
}
