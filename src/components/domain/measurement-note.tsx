import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import type { Test } from '@/modules/model/test-record';

/** Shown with every result. For a monitor, it names the period that `test` covers. */
export function MeasurementNote({ test }: { test?: Test }): ReactElement {
  const { formatDateTime } = useFormatters();
  const timeSpan = test?.type === 'monitor' ? test.monitorSummary.timeSpan : null;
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
