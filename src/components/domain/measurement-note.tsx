import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import type { TimeSpan } from '@/modules/model/monitor-summary';
import type { Test } from '@/modules/model/test-record';

type MeasurementNoteProps = { test?: Test; timeSpan?: TimeSpan | null };

/** Shown with every result. It names `timeSpan`, or the period that a monitor `test` covers. */
export function MeasurementNote({
  test,
  timeSpan = test?.type === 'monitor' ? test.monitorSummary.timeSpan : null,
}: MeasurementNoteProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const scope =
    timeSpan === null
      ? 'A single-moment measurement'
      : `Measured from ${formatDateTime(timeSpan.startTimestamp)} to ${formatDateTime(timeSpan.endTimestamp)}`;
  return (
    <Text variant="caption" color="secondary" isCentered>
      {scope}. Results vary with server, time, network and phone.
    </Text>
  );
}
