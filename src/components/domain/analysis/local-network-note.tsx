import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

/** Accompanies the verdicts of a test against a server on the local network. */
export function LocalNetworkNote(): ReactElement {
  return (
    <Text color="secondary">
      These verdicts describe your local network only, not the internet.
    </Text>
  );
}
