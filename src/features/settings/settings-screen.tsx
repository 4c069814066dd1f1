import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';

export function SettingsScreen(): ReactElement {
  return <Screen header={<TabHeader title="Settings" />}>{null}</Screen>;
}
