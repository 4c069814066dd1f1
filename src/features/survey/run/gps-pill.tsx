import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';

import { Pill } from '@/components/pill';

import { useRun } from '../use-run';

/** Renders nothing while the phone has a position. */
export function GpsPill(): ReactElement | null {
  const isWaitingForGps = useRun((run) => run.isWaitingForGps && run.status !== 'paused');
  return isWaitingForGps ? <Pill icon={Satellite} label="Waiting for GPS" /> : null;
}
