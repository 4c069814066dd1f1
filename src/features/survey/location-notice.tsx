import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps, ReactElement } from 'react';

import { type Action, CompactNotice, Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useServices } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import type { LocationAccess } from '@/modules/device/location-provider';

import { useLocationAccess } from './use-location-access';

type SurveyPhase = 'setup' | 'run';
type NoticesByAccess = Partial<Record<LocationAccess, ComponentProps<typeof Notice>>>;

const NOTICES: Record<SurveyPhase, NoticesByAccess> = {
  setup: {
    notAsked: {
      icon: MapPin,
      tone: 'accent',
      title: 'Surveys use your location',
      message: 'It places each result, and is only read while Wayping is on screen.',
    },
    denied: {
      icon: MapPinOff,
      tone: 'poor',
      title: 'Location is needed to place results on the route',
    },
    servicesOff: {
      icon: LocateOff,
      tone: 'poor',
      title: 'Location is switched off',
      message: 'Turn it on in your phone’s settings to start a survey.',
    },
    approximate: {
      icon: MapPin,
      tone: 'fair',
      title: 'Your location is only approximate',
      message: 'Results may appear several streets away. Turn on precise location for Wayping.',
    },
  },
  run: {
    // A run starts with permission. iOS resets "Allow Once" to undetermined in the background.
    notAsked: {
      icon: MapPinOff,
      tone: 'poor',
      title: 'Location permission expired',
      message: 'Allow it again to put new results on the map.',
    },
    denied: {
      icon: MapPinOff,
      tone: 'poor',
      title: 'Location isn’t allowed',
      message: 'Allow it to put new results on the map.',
    },
    servicesOff: {
      icon: LocateOff,
      tone: 'poor',
      title: 'Location is switched off',
      message: 'Turn it on to put new results on the map.',
    },
  },
};

function createAction(label: string, openSystemUi: () => Promise<unknown>): Action {
  return {
    label,
    onPress: () => {
      openSystemUi().catch(() =>
        showErrorToast('Allow location for Wayping in your phone’s settings.'),
      );
    },
  };
}

type LocationNoticeProps = { phase: SurveyPhase; isCompact?: boolean };

/** Names what limits the location, and offers the fix. Renders nothing if nothing does. */
export function LocationNotice({
  phase,
  isCompact = false,
}: LocationNoticeProps): ReactElement | null {
  const { linkOpener, locationProvider } = useServices();
  const access = useLocationAccess();
  const notice = access && NOTICES[phase][access];
  useAnnouncement(phase === 'run' && notice ? notice.title : null);
  if (!notice) return null;

  const openSettings =
    access === 'servicesOff' ? linkOpener.openLocationSettings : linkOpener.openAppSettings;
  const action =
    access === 'notAsked'
      ? createAction('Allow location', locationProvider.requestAccess)
      : createAction('Open settings', openSettings);
  const NoticeView = isCompact ? CompactNotice : Notice;
  return <NoticeView {...notice} action={action} />;
}
