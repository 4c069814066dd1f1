import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

export function OmissionsNotice({
  omissions,
}: {
  omissions: readonly string[];
}): ReactElement | null {
  if (omissions.length === 0) return null;
  return <Notice icon={Info} tone="none" title="Not compared" message={omissions.join('\n')} />;
}
