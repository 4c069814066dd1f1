import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { type Action, Notice } from '@/components/notice';
import { useServices } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';

import { useLocationAccess } from './use-location-access';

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

/** Renders nothing while the precise location is available. */
export function LocationNotice(): ReactElement | null {
  const { linkOpener, locationProvider } = useServices();
  const access = useLocationAccess();
  const settingsAction = createAction('Open settings', linkOpener.openAppSettings);

  switch (access) {
    case 'notAsked':
      return (
        <Notice
          icon={MapPin}
          tone="accent"
          title="Surveys use your location"
          message="It places each result, and is only read while Wayping is on screen."
          action={createAction('Allow location', locationProvider.requestAccess)}
        />
      );
    case 'denied':
      return (
        <Notice
          icon={MapPinOff}
          tone="poor"
          title="Location is needed to place results on the route"
          action={settingsAction}
        />
      );
    case 'servicesOff':
      return (
        <Notice
          icon={LocateOff}
          tone="poor"
          title="Location is switched off"
          message="Turn it on in your phone’s settings to start a survey."
          action={settingsAction}
        />
      );
    case 'approximate':
      return (
        <Notice
          icon={MapPin}
          tone="fair"
          title="Your location is only approximate"
          message="Results may appear several streets away. Turn on precise location for Wayping."
          action={settingsAction}
        />
      );
    case 'granted':
    case null:
      return null;
  }
}
