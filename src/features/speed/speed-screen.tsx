import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';

export function SpeedScreen(): ReactElement {
  return <Screen header={<TabHeader title="Speed" />}>{null}</Screen>;
}
