import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CarrierPair } from '@/modules/analysis/carriers/carrier-comparison';
import type { TrendPeriod } from '@/modules/analysis/trends/local-time';
import type { Coordinates } from '@/modules/model/position';
import type { SurveyType } from '@/modules/model/test-record';
import type { TripFilter } from '@/modules/trips/trip-filter';

export type HistoryView = 'tests' | 'insights';

/** `carriers` is null while the period has fewer than two. */
export type CarrierSelection = { carriers: CarrierPair | null; periodDays?: number };

export type ReportSubject =
  | { kind: 'site'; groupKey: string }
  | { kind: 'trends'; groupKey: string; period: TrendPeriod }
  | { kind: 'trips'; filter: TripFilter }
  | { kind: 'test'; testId: string };

export type TabRoutes = {
  Speed: undefined;
  Survey: undefined;
  History: { view: HistoryView } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ServerPicker: undefined;
  /** Edits the custom server `serverId`, or adds one. */
  ServerForm: { serverId?: string };
  /** `siteId` and `floorId` preselect editable records. `previousTestId` is a floor survey to repeat. */
  SurveySetup: {
    surveyType: SurveyType;
    siteId?: string;
    floorId?: string;
    previousTestId?: string;
    /** Fills in a room's form. */
    spot?: { spotName: string; isReferenceMeasurement: boolean };
  };
  SurveyRun: undefined;
  TestDetail: { testId: string };
  /** Opens on `focusPositions`, or on the whole route. */
  FullScreenMap: { testId: string; focusPositions?: Coordinates[] };
  /** Chooses the test to compare with `testId`. */
  ComparisonPicker: { testId: string };
  Comparison: { testIds: [string, string] };
  CarrierComparison: CarrierSelection;
  CarrierMap: CarrierSelection;
  CarrierImage: CarrierSelection;
  ComparisonMap: { testIds: [string, string] };
  ComparisonImage: { testIds: [string, string] };
  /** A site, or a network whose tests have none. `groupKey` is the `key` of its `SiteGroup`. */
  Site: { groupKey: string };
  Trends: { groupKey: string };
  /** Previews and shares a test's result as an image. */
  ResultImage: { testId: string };
  DeadZones: undefined;
  DeadZoneMap: { filter: TripFilter; focusPositions?: Coordinates[] };
  Report: ReportSubject;
  Help: undefined;
  Privacy: undefined;
  About: undefined;
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
