import Router from 'lucide-react-native/icons/router';
import Timer from 'lucide-react-native/icons/timer';
import { Fragment, type ReactElement } from 'react';

import { METRIC_EXPLANATIONS } from '@/components/domain/metric-explanations';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { useFormatters, useStores } from '@/hooks/app-context';

import { LiveChart } from './live-chart';
import { LiveSpeedReading } from './live-reading';
import { PhaseBar } from './phase-bar';
import { SpeedHeader } from './speed-header';
import { useProgress } from './use-progress';

const ROUND_TRIP_PHASES = {
  latency: {
    icon: Timer,
    title: 'Measuring latency…',
    message: 'Timing round trips to the server.',
  },
  router: {
    icon: Router,
    title: 'Checking your Wi-Fi…',
    message: 'Timing round trips to the router.',
  },
};

type LiveLatencyProps = {
  label: string;
  explanation: string;
  field: 'latencyMs' | 'loadedLatencyMs';
};

function LiveLatency({ field, ...metricProps }: LiveLatencyProps): ReactElement {
  return <Metric {...metricProps} quantity={useFormatters().formatLatency(useProgress(field))} />;
}

function LiveDataUse(): ReactElement {
  const bytesUsed = useProgress('bytesUsed') ?? 0;
  return (
    <Metric
      label="Data used"
      explanation={METRIC_EXPLANATIONS.dataUsed}
      quantity={useFormatters().formatBytes(bytesUsed)}
    />
  );
}

/** Renders once per phase. Each live metric subscribes to its own part of the progress. */
export function RunningView(): ReactElement {
  const { speedTestStore } = useStores();
  const phase = useProgress('phase') ?? 'latency';

  return (
    <Screen
      header={<SpeedHeader />}
      footer={
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => speedTestStore.getState().cancelTest()}
        />
      }
    >
      <PhaseBar currentPhase={phase} />
      {phase === 'download' || phase === 'upload' ? (
        <Fragment key={phase}>
          <LiveSpeedReading direction={phase} />
          <LiveChart direction={phase} />
        </Fragment>
      ) : (
        <StateView {...ROUND_TRIP_PHASES[phase]} />
      )}
      <Card>
        <MetricRow>
          <LiveLatency
            label="Latency"
            explanation={METRIC_EXPLANATIONS.latency}
            field="latencyMs"
          />
          <LiveLatency
            label="While busy"
            explanation={METRIC_EXPLANATIONS.loadedLatency}
            field="loadedLatencyMs"
          />
          <LiveDataUse />
        </MetricRow>
      </Card>
    </Screen>
  );
}
