import { createStore, type StoreApi } from 'zustand/vanilla';

import { calculatePlanDistance } from '@/modules/analysis/heat-map/plan-geometry';
import type { AccessPoint } from '@/modules/device/device-state';
import type { FloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import type { SurveyRun } from '@/modules/measurement/survey/survey-definitions';
import type { SurveyStore } from '@/modules/measurement/survey/survey-state';
import type { PlanPosition } from '@/modules/model/site';
import type { LinkStore } from '@dev/link/preview-link';

import type { FakeNetworkMonitor } from './fake-network-monitor';

// Distances are fractions of the plan's longer side.
const HALF_RATE_DISTANCE = 0.42;
const MAX_5_GHZ_DISTANCE = 0.65;
const DISTANCE_BETWEEN_FLOORS = 0.4;

/** Where the router is assumed to be, one floor away, on a plan that does not mark it. */
const UNMARKED_ROUTER_POSITION = { x: 0.1, y: 0.3 };

const MESH_NODE_RATE_RATIO = 0.7;
const UPLOAD_RATIO = 0.3;
const MIN_CONNECTED_MBPS = 1.5;

type HomeWifiState = {
  isEnabled: boolean;
  routerMbps: number;
  meshNodePosition: PlanPosition | null;
  /** False keeps the phone on the router, however near the mesh node is. */
  shouldRoam: boolean;
};
export type HomeWifiStore = StoreApi<HomeWifiState>;

type WifiLink = AccessPoint & { mbps: number };

function createLink(accessPointId: string, maxMbps: number, distance: number): WifiLink {
  const mbps = maxMbps * 0.5 ** ((distance / HALF_RATE_DISTANCE) ** 2);
  return { accessPointId, mbps, band: distance <= MAX_5_GHZ_DISTANCE ? '5' : '2.4' };
}

function calculateWifiLink(
  { routerMbps, meshNodePosition, shouldRoam }: HomeWifiState,
  { routerPosition, aspectRatio }: FloorPlanRequest,
  position: PlanPosition,
): WifiLink {
  const getDistance = (origin: PlanPosition): number =>
    calculatePlanDistance(origin, position, aspectRatio);
  const routerDistance = routerPosition
    ? getDistance(routerPosition)
    : Math.hypot(getDistance(UNMARKED_ROUTER_POSITION), DISTANCE_BETWEEN_FLOORS);
  const routerLink = createLink('00:00:5e:00:53:01', routerMbps, routerDistance);
  if (meshNodePosition === null || !shouldRoam) return routerLink;

  const nodeLink = createLink(
    '00:00:5e:00:53:a1',
    routerMbps * MESH_NODE_RATE_RATIO,
    getDistance(meshNodePosition),
  );
  return nodeLink.mbps > routerLink.mbps ? nodeLink : routerLink;
}

function getMeasuredPosition(run: SurveyRun | null): PlanPosition | undefined {
  return run?.type === 'floorPlan' ? run.activeMeasurement?.position : undefined;
}

/**
 * Puts the phone where a floor-plan survey is measuring. For that time, the link's rate falls with
 * the distance from the router or mesh node, and out of range the phone is on cellular.
 */
export function createFakeHomeWifi(
  surveyStore: SurveyStore,
  linkStore: LinkStore,
  networkMonitor: FakeNetworkMonitor,
): HomeWifiStore {
  const store = createStore<HomeWifiState>(() => ({
    isEnabled: true,
    routerMbps: 120,
    meshNodePosition: null,
    shouldRoam: true,
  }));
  let restoreConditions: (() => void) | null = null;

  /** Returns the function that restores the previous conditions. */
  function applyLink({ mbps, ...accessPoint }: WifiLink): () => void {
    if (mbps < MIN_CONNECTED_MBPS) {
      const network = networkMonitor.getState();
      networkMonitor.setNetworkType('cellular');
      return () => networkMonitor.setState(network);
    }
    const { downMbps, upMbps, rttMs, routerRttMs } = linkStore.getState();
    const wifiDelayMs = Math.round(100 / mbps);
    networkMonitor.setAccessPoint(accessPoint);
    linkStore.setState({
      downMbps: mbps,
      upMbps: mbps * UPLOAD_RATIO,
      rttMs: rttMs + wifiDelayMs,
      routerRttMs: routerRttMs + wifiDelayMs,
    });
    return () => linkStore.setState({ downMbps, upMbps, rttMs, routerRttMs });
  }

  surveyStore.subscribe(({ run }, previousState) => {
    const position = getMeasuredPosition(run);
    if (position === getMeasuredPosition(previousState.run)) return;
    restoreConditions?.();
    const isSimulated = position && run?.type === 'floorPlan' && store.getState().isEnabled;
    restoreConditions = isSimulated
      ? applyLink(calculateWifiLink(store.getState(), run.request, position))
      : null;
  });

  return store;
}
