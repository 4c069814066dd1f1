import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** Shown with every result. */
export function MeasurementNote(): ReactElement {
  return (
    <Text variant="caption" color="secondary" isCentered>
      A single-moment measurement. Results vary with server, time, network and phone.
    </Text>
  );
}
