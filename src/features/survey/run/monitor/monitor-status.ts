import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';

import { getGradeStyle, GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import type { Tone } from '@/components/ui/theme';
import { MINUTE_MS } from '@/lib/utils/durations';
import type { Formatters } from '@/modules/format/formatters';
import type { MonitorRun } from '@/modules/measurement/survey/monitor/monitor-run';

type MonitorStatus = { icon: LucideIcon; tone: Tone; title: string; detail: string };

export function describeMonitorStatus(formatters: Formatters, run: MonitorRun): MonitorStatus {
  const { formatDuration, formatLatency } = formatters;
  const { timeSpan, outages, unmonitoredPeriods, isOutageOpen } = run.summary.periods;
  const lastOutage = outages.at(-1);

  if (run.status === 'paused') {
    return { icon: Pause, tone: 'none', title: 'Paused', detail: 'Not monitoring' };
  }
  if (run.status === 'warmingUp' || timeSpan === null) {
    return { icon: Hourglass, tone: 'none', title: 'Starting', detail: 'One moment' };
  }
  if (isOutageOpen && lastOutage) {
    const { icon, label } = GRADE_PRESENTATIONS.none;
    return {
      icon,
      tone: 'poor',
      title: label,
      detail: `for ${formatDuration(lastOutage.durationMs)}`,
    };
  }
  if (run.isTransferActive) {
    return { icon: Gauge, tone: 'accent', title: 'Testing', detail: 'Taking a speed sample' };
  }

  const onlineSinceTimestamp = Math.max(
    timeSpan.startTimestamp,
    lastOutage?.endTimestamp ?? 0,
    unmonitoredPeriods.at(-1)?.endTimestamp ?? 0,
  );
  const onlineMs = timeSpan.endTimestamp - onlineSinceTimestamp;
  if (onlineMs <= 0) {
    return { icon: CloudOff, tone: 'none', title: 'Waiting', detail: 'Can’t tell right now' };
  }

  const duration = formatDuration(
    onlineMs < MINUTE_MS ? onlineMs : onlineMs - (onlineMs % MINUTE_MS),
  );
  const latency = run.latencyMs === null ? '' : ` · ${formatLatency(run.latencyMs).text}`;
  return run.grade === 'poor'
    ? {
        ...getGradeStyle('fair'),
        title: 'Slow',
        detail: `but online${latency}`,
      }
    : {
        ...getGradeStyle('good'),
        title: 'Online',
        detail: `for ${duration}${latency}`,
      };
}
