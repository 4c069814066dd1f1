import { NO_SERVER_COUNTS, type SpeedResult } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';

import { buildTransferDetails } from './record-builders';

export type SpeedScenario = Partial<
  Pick<Test, 'name' | 'networkType' | 'status' | 'failureReason'>
> & {
  type: 'speed';
  result: Partial<SpeedResult>;
  hasPosition?: boolean;
};

const NO_UPLOAD = { upMbps: null, upload: null };
const NO_TRANSFERS = { ...NO_UPLOAD, downMbps: null, download: null, routerRttMs: null };

export const SPEED_SCENARIOS = {
  'speed-wifi': {
    type: 'speed',
    hasPosition: true,
    result: {
      downMbps: 492,
      upMbps: 51.3,
      jitterMs: 1.8,
      download: buildTransferDetails({
        loadedLatencyMs: 38,
        serverCounts: { ...NO_SERVER_COUNTS, retransmitCount: 214 },
      }),
      upload: buildTransferDetails({ loadedLatencyMs: 118 }),
    },
  },
  'speed-wifi-earlier': {
    type: 'speed',
    name: 'Before moving the router',
    result: {
      downMbps: 38.4,
      upMbps: 9.12,
      latencyMs: 110,
      jitterMs: 24,
      routerRttMs: 90,
      download: buildTransferDetails({ loadedLatencyMs: 340, loadedRouterRttMs: 310 }),
      upload: buildTransferDetails({ loadedLatencyMs: 410, loadedRouterRttMs: 385 }),
    },
  },
  'speed-cellular': {
    type: 'speed',
    networkType: 'cellular',
    result: {
      downMbps: 86.2,
      upMbps: 17.9,
      latencyMs: 34,
      jitterMs: 6.2,
      routerRttMs: null,
      download: buildTransferDetails({ loadedLatencyMs: 96, loadedRouterRttMs: null }),
      upload: buildTransferDetails({ loadedLatencyMs: 142, loadedRouterRttMs: null }),
    },
  },
  'speed-udp': {
    type: 'speed',
    name: 'UDP check',
    result: {
      mode: 'udp',
      durationS: 20,
      udpTargetMbps: 100,
      downMbps: 99.8,
      upMbps: 49.6,
      download: buildTransferDetails({
        limitedBy: 'udpTarget',
        udpTargetMbps: 100,
        udpLossRatio: 0.002,
        udpJitterMs: 0.4,
        serverCounts: { ...NO_SERVER_COUNTS, sentDatagramCount: 104_168 },
      }),
      upload: buildTransferDetails({
        udpTargetMbps: 100,
        udpLossRatio: 0.504,
        udpHalfRateLossRatio: 0,
        udpJitterMs: 1.9,
        serverCounts: {
          ...NO_SERVER_COUNTS,
          receivedDatagramCount: 51_667,
          lostDatagramCount: 52_501,
        },
      }),
    },
  },
  'speed-lan': {
    type: 'speed',
    name: 'Home server',
    result: {
      ...NO_UPLOAD,
      direction: 'download',
      downMbps: 871,
      latencyMs: 3.4,
      jitterMs: 0.6,
      download: buildTransferDetails({ limitedBy: 'device', loadedLatencyMs: 9 }),
      serverName: 'NAS',
      serverHost: 'nas.example',
      isBuiltInServer: false,
    },
  },
  'speed-failed': {
    type: 'speed',
    status: 'failed',
    failureReason: 'timeout',
    result: { ...NO_TRANSFERS, latencyMs: null, jitterMs: null },
  },
  'speed-partial': {
    type: 'speed',
    status: 'failed',
    failureReason: 'connectionLost',
    result: { ...NO_UPLOAD, downMbps: 214 },
  },
  'speed-cancelled': {
    type: 'speed',
    status: 'cancelled',
    failureReason: 'networkChanged',
    result: NO_TRANSFERS,
  },
} satisfies Record<string, SpeedScenario>;
