import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/pill';
import { canReceiveFixes } from '@/modules/device/location-provider';

import { useLocationAccess } from '../use-location-access';
import { useRun } from '../use-run';

/** Without location access, waiting does not help, and `RunNotices` says what does. */
function WaitingPill(): ReactElement | null {
  const access = useLocationAccess();
  if (access === null || !canReceiveFixes(access)) return null;
  return <Pill icon={Satellite} label="Waiting for GPS" />;
}

/** Renders nothing while the phone has a position. */
export function GpsPill(): ReactElement | null {
  return useRun((run) => run.isWaitingForGps) ? <WaitingPill /> : null;
}
