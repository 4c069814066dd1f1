import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { type Action, Notice } from '@/components/ui/notice';
import { useSetting } from '@/hooks/use-setting';
import type { Server } from '@/modules/model/server';

type UdpUnavailableNoticeProps = { server: Server; action?: Action };

/** Renders only when the user chose UDP and `server` does not offer it. */
export function UdpUnavailableNotice({
  server,
  action,
}: UdpUnavailableNoticeProps): ReactElement | null {
  const [{ mode }] = useSetting('speedTestOptions');
  if (mode === 'tcp' || server.supportsUdp) return null;
  return (
    <Notice
      icon={Info}
      tone="fair"
      title="This server doesn’t offer UDP"
      message="Tests use TCP until you choose one that does."
      action={action}
    />
  );
}
