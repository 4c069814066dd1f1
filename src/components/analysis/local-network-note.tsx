import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';

import { IconLabel } from '../icon-label';

/** Accompanies the verdicts of a test against a server on the local network. */
export function LocalNetworkNote(): ReactElement {
  return (
    <IconLabel
      icon={Router}
      label="These verdicts describe your local network only. This test didn’t use the internet."
    />
  );
}
