import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';

export function HistoryScreen(): ReactElement {
  return <Screen header={<TabHeader title="History" />}>{null}</Screen>;
}
