import { describeSiteGroup } from '@/components/domain/sites/site-presentation';
import type { ReportSubject } from '@/hooks/use-app-navigation';
import {
  createNameRedactor,
  listNetworkNames,
  type NameRedactor,
} from '@/modules/export/report/name-redaction';
import { getTestTitle } from '@/modules/format/test-title';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';
import type { SiteGroup } from '@/modules/sites/site-groups';

import { buildMonitorReport, buildTrendsReport } from './connection/connection-report';
import type { ReportContent, ReportContext } from './report-content';
import { buildDeadZoneReport } from './route/dead-zone-report';
import { buildTripReport } from './route/trip-report';
import { buildFloorReport, buildSiteReport } from './site/site-report';

export type ReportKind = 'site' | 'connection' | 'route';

export const REPORT_LABELS: Record<ReportKind, string> = {
  site: 'Place report',
  connection: 'Connection report',
  route: 'Route report',
};

export type ReportDefinition = {
  kind: ReportKind;
  /** The names for the default title, before redaction. */
  subjectNames: string[];
  networkNames: string[];
  buildContent: (context: ReportContext) => Promise<ReportContent>;
};

function defineTestReport(test: Test, group: SiteGroup): ReportDefinition | null {
  const networkNames = listNetworkNames(group.tests, group);
  const groupName = describeSiteGroup(group).name;
  switch (test.type) {
    case 'floorPlan':
      return {
        kind: 'site',
        subjectNames: [groupName, getTestTitle(test)],
        networkNames,
        buildContent: (context) => buildFloorReport(context, group, test),
      };
    case 'monitor':
      return {
        kind: 'connection',
        subjectNames: [groupName],
        networkNames,
        buildContent: (context) => buildMonitorReport(context, group, test),
      };
    case 'coverage':
    case 'drive':
      return {
        kind: 'route',
        subjectNames: [getTestTitle(test)],
        networkNames,
        buildContent: (context) => buildTripReport(context, test),
      };
    case 'speed':
    case 'room':
      return null;
  }
}

/** `groups` holds every finished test. Returns null when the subject no longer exists. */
export function defineReport(
  subject: ReportSubject,
  groups: readonly SiteGroup[],
): ReportDefinition | null {
  if (subject.kind === 'trips') {
    const tests = groups.flatMap((group) => group.tests).filter(isRouteSurvey);
    if (tests.length === 0) return null;
    return {
      kind: 'route',
      subjectNames: [],
      networkNames: listNetworkNames(tests),
      buildContent: (context) => buildDeadZoneReport(context, tests, subject.filter),
    };
  }

  if (subject.kind === 'test') {
    const isSubject = ({ id }: Test): boolean => id === subject.testId;
    const group = groups.find(({ tests }) => tests.some(isSubject));
    const test = group?.tests.find(isSubject);
    return group && test ? defineTestReport(test, group) : null;
  }

  const group = groups.find(({ key }) => key === subject.groupKey);
  if (group === undefined) return null;
  const names = {
    subjectNames: [describeSiteGroup(group).name],
    networkNames: listNetworkNames(group.tests, group),
  };
  return subject.kind === 'site'
    ? { kind: 'site', ...names, buildContent: (context) => buildSiteReport(context, group) }
    : {
        kind: 'connection',
        ...names,
        buildContent: (context) => buildTrendsReport(context, group, subject.period),
      };
}

export function createReportRedactor(
  { networkNames }: ReportDefinition,
  includesNetworkNames: boolean,
): NameRedactor {
  return createNameRedactor(includesNetworkNames ? [] : networkNames);
}

export function getDefaultTitle(
  definition: ReportDefinition,
  includesNetworkNames: boolean,
): string {
  const { isRedacted } = createReportRedactor(definition, includesNetworkNames);
  const names = definition.subjectNames.filter((name) => !isRedacted(name));
  const label = REPORT_LABELS[definition.kind];
  return names.length === 0 ? label : `${label}: ${names.join(', ')}`;
}
