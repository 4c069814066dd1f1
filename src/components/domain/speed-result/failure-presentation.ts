import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RouteOff from 'lucide-react-native/icons/route-off';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/components/ui/theme';
import type { FailureCause } from '@/modules/analysis/assessment/failure-cause';

/** The props of a Notice or a StateView. `title` also stands alone in a list. */
type FailurePresentation = { icon: LucideIcon; tone: Tone; title: string; message: string };

export const FAILURE_PRESENTATIONS: Record<FailureCause, FailurePresentation> = {
  busy: {
    icon: Hourglass,
    tone: 'fair',
    title: 'The server was busy',
    message: 'Other people were testing on it. This says nothing about your connection.',
  },
  refused: {
    icon: ServerOff,
    tone: 'poor',
    title: 'The server refused the test',
    message: 'It may be switched off, or iperf3 may not be running on that port.',
  },
  unknownHost: {
    icon: SearchX,
    tone: 'poor',
    title: 'The server wasn’t found',
    message: 'Its address may be wrong, or this network may have no internet access.',
  },
  unreachable: {
    icon: RouteOff,
    tone: 'poor',
    title: 'The server was unreachable',
    message:
      'This network had no route to it. For a server on your own network, Wayping needs Local Network access.',
  },
  timeout: {
    icon: TimerOff,
    tone: 'poor',
    title: 'The server didn’t answer',
    message: 'Nothing came back for 10 seconds. It may be down, or this network may block it.',
  },
  localServerOnCellular: {
    icon: WifiOff,
    tone: 'fair',
    title: 'Mobile data can’t reach this server',
    message:
      'It’s on a local network. Join its Wi-Fi, and if that Wi-Fi has no internet, turn mobile data off.',
  },
  protocolError: {
    icon: CircleQuestionMark,
    tone: 'poor',
    title: 'That wasn’t an iperf3 reply',
    message: 'Something other than a speed test server answered on that port.',
  },
  serverError: {
    icon: ServerCrash,
    tone: 'poor',
    title: 'The server stopped the test',
    message: 'It may limit how long or how fast a test can be, or need a login.',
  },
  connectionLost: {
    icon: Unplug,
    tone: 'poor',
    title: 'The connection dropped',
    message: 'Contact with the server was lost before the test finished.',
  },
  noConnection: {
    icon: CircleOff,
    tone: 'poor',
    title: 'No connection',
    message: 'The phone went offline, so nothing got through to this server or any other.',
  },
  udpBlocked: {
    icon: ShieldBan,
    tone: 'fair',
    title: 'UDP didn’t get through',
    message: 'This network or the server blocks UDP. A TCP test should still work.',
  },
  userCancelled: {
    icon: CircleStop,
    tone: 'none',
    title: 'Test cancelled',
    message: 'You stopped the test before it finished.',
  },
  networkChanged: {
    icon: ArrowLeftRight,
    tone: 'fair',
    title: 'The network changed',
    message: 'The test was cancelled, because a result has to come from one connection.',
  },
  appBackgrounded: {
    icon: Smartphone,
    tone: 'none',
    title: 'You left the app',
    message: 'The test was cancelled, because Wayping can only measure while it’s on screen.',
  },
};
