import CloudOff from 'lucide-react-native/icons/cloud-off';
import Database from 'lucide-react-native/icons/database';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogIn from 'lucide-react-native/icons/log-in';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CompactNotice, Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { hasReachedCellularLimit } from '@/modules/measurement/survey/monitor/monitor-run';
import type { SurveyRun } from '@/modules/measurement/survey/survey-definitions';
import type { PauseReason } from '@/modules/model/survey-events';

import { LocationNotice } from '../location-notice';
import { useRun } from '../use-run';

type RunNotice = ComponentProps<typeof Notice>;

const PAUSE_NOTICES: Record<Exclude<PauseReason, 'user'>, RunNotice> = {
  background: {
    icon: Smartphone,
    tone: 'accent',
    title: 'Paused while you were away',
    message: 'Wayping only records while it’s on screen.',
  },
  crash: {
    icon: RotateCcw,
    tone: 'accent',
    title: 'Survey recovered',
    message: 'Wayping closed, but everything recorded until then is here.',
  },
  storageError: {
    icon: HardDrive,
    tone: 'poor',
    title: 'Storage is full',
    message: 'The survey can’t be saved yet. Free some space, then try again.',
  },
};

const PROBE_SERVICE_NOTICE: RunNotice = {
  icon: CloudOff,
  tone: 'none',
  title: 'Our test service has a problem',
  message: 'It isn’t your connection, so this stretch isn’t graded.',
};

const VIDEO_SERVICE_NOTICE: RunNotice = {
  icon: CloudOff,
  tone: 'none',
  title: 'Our video service has a problem',
  message: 'It isn’t your connection, so this isn’t counted as a stall.',
};

const DATA_LIMIT_NOTICE: RunNotice = {
  icon: Database,
  tone: 'fair',
  title: 'Data limit reached',
  message: 'Transfers have stopped. Quality is still being recorded.',
};

const CAPTIVE_PORTAL_NOTICE: RunNotice = {
  icon: LogIn,
  tone: 'fair',
  title: 'You may need to sign in to this network',
  message: 'It isn’t letting you online. Open a browser to find its sign-in page.',
};

const WIFI_LOST_NOTICE: RunNotice = {
  icon: WifiOff,
  tone: 'poor',
  title: 'Wi-Fi lost here',
  message: 'Replies over cellular don’t count for this spot.',
};

export function listNotices(run: SurveyRun): RunNotice[] {
  if (run.pauseReason === 'user') return [];
  if (run.pauseReason !== null) return [PAUSE_NOTICES[run.pauseReason]];
  return [
    run.hasProbeServiceError && PROBE_SERVICE_NOTICE,
    run.type === 'drive' && run.streamStatus === 'serviceError' && VIDEO_SERVICE_NOTICE,
    run.type === 'drive' && run.isDataLimitReached && DATA_LIMIT_NOTICE,
    run.type === 'monitor' && hasReachedCellularLimit(run) && DATA_LIMIT_NOTICE,
    run.isCaptivePortalLikely && CAPTIVE_PORTAL_NOTICE,
    run.type === 'room' && run.isWifiLost && WIFI_LOST_NOTICE,
  ].filter((notice) => notice !== false);
}

/** Says what interrupted or limits the run. */
export function RunNotices({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const NoticeView = isCompact ? CompactNotice : Notice;
  const notices = useRun(useShallow(listNotices));
  const isWaitingForGps = useRun((run) => run.isWaitingForGps);
  useAnnouncement(notices.length === 0 ? null : notices.map(({ title }) => title).join('. '));
  return (
    <>
      {notices.map((notice) => (
        <NoticeView key={notice.title} {...notice} />
      ))}
      {isWaitingForGps && <LocationNotice phase="run" isCompact={isCompact} />}
    </>
  );
}
