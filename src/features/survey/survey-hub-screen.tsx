import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';

export function SurveyHubScreen(): ReactElement {
  return <Screen header={<TabHeader title="Survey" />}>{null}</Screen>;
}
