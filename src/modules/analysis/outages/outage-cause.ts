import { type GradedSurvey, isWifiLostSample } from '@/modules/grading/grade-window';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { OutageCause } from '@/modules/model/monitor-summary';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';

import { SLOW_ROUTER_MIN_RTT_MS } from '../assessment/diagnosis';

/** A router can miss an isolated probe on a working Wi-Fi link. */
const MIN_ROUTER_REPLY_RATIO = 0.75;

/** A Wi-Fi with this delay can itself make an internet probe time out. */
const CONGESTED_ROUTER_MIN_RTT_MS = 500;

/** A router that missed this many probes just before an outage had stopped answering on its own. */
const PRECEDING_SAMPLE_COUNT = 3;

/** Covers the delay until the search for a router is repeated. */
const FOLLOWING_SAMPLE_COUNT = 10;

/** Inclusive indexes into a survey's samples. */
type SampleRange = { firstIndex: number; lastIndex: number };

function hasRouterReply({ routerRttMs }: Sample): boolean {
  return routerRttMs !== null;
}

function isRouterRttMostlyBelow(samples: readonly Sample[], limitMs: number): boolean {
  const replies = samples.filter(
    ({ routerRttMs }) => routerRttMs !== null && routerRttMs < limitMs,
  );
  return replies.length / samples.length >= MIN_ROUTER_REPLY_RATIO;
}

/** The first sample after a start or resume only begins the search for the router. */
function isFirstOfSeries(samples: readonly Sample[], index: number): boolean {
  const gapMs = (samples[index]?.timestamp ?? 0) - (samples[index - 1]?.timestamp ?? -Infinity);
  return gapMs > 2 * SAMPLE_INTERVAL_MS;
}

function listRouterSamples(samples: readonly Sample[], range: SampleRange): Sample[] {
  const startIndex = range.firstIndex + (isFirstOfSeries(samples, range.firstIndex) ? 1 : 0);
  return samples.slice(startIndex, range.lastIndex + 1).filter(isGradableSample);
}

/** Whether the router answered just before `range`, or just after it if nothing preceded it. */
function wasRouterResponsive(samples: readonly Sample[], range: SampleRange): boolean {
  const { firstIndex, lastIndex } = range;
  const isAtStart =
    isFirstOfSeries(samples, firstIndex) || isFirstOfSeries(samples, firstIndex - 1);
  const contextSamples = isAtStart
    ? samples.slice(lastIndex + 1, lastIndex + 1 + FOLLOWING_SAMPLE_COUNT)
    : samples.slice(Math.max(0, firstIndex - PRECEDING_SAMPLE_COUNT), firstIndex);
  return contextSamples.some(hasRouterReply);
}

/**
 * - `captivePortal`: another host answered in the probe service's place.
 * - `wifi`: the phone left Wi-Fi, or a router that was answering missed two probes in a row.
 * - `beyondRouter`: the router answered as the outage began, and kept answering promptly.
 * - `unknown`: there is no router, it was silent anyway, or the evidence is mixed.
 */
export function findOutageCause(
  survey: GradedSurvey,
  samples: readonly Sample[],
  range: SampleRange,
): OutageCause {
  const outageSamples = samples.slice(range.firstIndex, range.lastIndex + 1);
  if (outageSamples.some(({ probeFailure }) => probeFailure === 'unexpectedResponse')) {
    return 'captivePortal';
  }
  if (outageSamples.some((sample) => isWifiLostSample(survey, sample))) return 'wifi';

  const routerSamples = listRouterSamples(samples, range);
  const replies = routerSamples.map(hasRouterReply);
  const firstLossIndex = replies.findIndex(
    (hasReply, index) => !hasReply && replies[index + 1] === false,
  );
  // A restarting router is silent first, and then answers long before its line is up again.
  const hadLossAtOnset = firstLossIndex === 0 || firstLossIndex === 1;
  if (!hadLossAtOnset && isRouterRttMostlyBelow(routerSamples, CONGESTED_ROUTER_MIN_RTT_MS)) {
    return 'beyondRouter';
  }
  const hasStopped =
    firstLossIndex !== -1 && (replies.includes(true) || wasRouterResponsive(samples, range));
  return hasStopped ? 'wifi' : 'unknown';
}

/** A slow period lies beyond the router only if the router RTT stayed low during it. */
export function findSlowPeriodCause(samples: readonly Sample[], range: SampleRange): OutageCause {
  const routerSamples = listRouterSamples(samples, range);
  if (!routerSamples.some(hasRouterReply)) return 'unknown';
  return isRouterRttMostlyBelow(routerSamples, SLOW_ROUTER_MIN_RTT_MS) ? 'beyondRouter' : 'wifi';
}
