import type { LucideIcon } from 'lucide-react-native';
import Cable from 'lucide-react-native/icons/cable';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Footprints from 'lucide-react-native/icons/footprints';
import Headset from 'lucide-react-native/icons/headset';
import Plane from 'lucide-react-native/icons/plane';
import Power from 'lucide-react-native/icons/power';
import Router from 'lucide-react-native/icons/router';
import Server from 'lucide-react-native/icons/server';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';

import type { ProblemCause } from '@/modules/analysis/assessment/problem-cause';

type Remedy = { icon: LucideIcon; title: string; description: string };

const PAUSE_TRANSFERS: Remedy = {
  icon: CirclePause,
  title: 'Pause other downloads',
  description: 'Backups, updates and video on other devices share the same connection.',
};

/** The things to try for each cause, easiest first. */
export const REMEDIES: Record<ProblemCause, readonly Remedy[]> = {
  wifi: [
    {
      icon: Router,
      title: 'Move the router into the open',
      description: 'Put it high up and central, away from cupboards, metal and thick walls.',
    },
    {
      icon: SlidersHorizontal,
      title: 'Try the other Wi-Fi band',
      description: '5 GHz is faster near the router, and 2.4 GHz reaches further.',
    },
    {
      icon: Wifi,
      title: 'Add a mesh node',
      description: 'Place it halfway between the router and the weak spot.',
    },
  ],
  provider: [
    PAUSE_TRANSFERS,
    {
      icon: Power,
      title: 'Restart the router and modem',
      description: 'Unplug them for 30 seconds, check their cables, then test again.',
    },
    {
      icon: Headset,
      title: 'Tell your provider',
      description: 'Share this result, and ask them to check the line against your plan.',
    },
  ],
  cellular: [
    {
      icon: Footprints,
      title: 'Move to a window or outside',
      description: 'Walls, vehicles and hills weaken mobile coverage.',
    },
    {
      icon: Plane,
      title: 'Switch flight mode on and off',
      description: 'Your phone then looks for the best mast again.',
    },
    {
      icon: Headset,
      title: 'Check with your carrier',
      description: 'Ask about faults nearby, and whether your plan limits your speed.',
    },
  ],
  bufferbloat: [
    PAUSE_TRANSFERS,
    {
      icon: SlidersHorizontal,
      title: 'Turn on smart queueing',
      description:
        'Look for SQM or QoS in the router’s settings. It lets calls pass large transfers.',
    },
  ],
  distantServer: [
    {
      icon: Server,
      title: 'Test with a closer server',
      description: 'Distance adds delay that isn’t your connection’s fault.',
    },
    { icon: Power, title: 'Turn off any VPN', description: 'It sends your traffic on a detour.' },
    {
      icon: Headset,
      title: 'Tell your provider',
      description: 'If nearby servers are slow to respond too, share this result with them.',
    },
  ],
  localServer: [
    {
      icon: Cable,
      title: 'Connect the server by cable',
      description: 'On Wi-Fi, it shares airtime with your phone.',
    },
    {
      icon: Server,
      title: 'Check what else the server is doing',
      description: 'A backup or a busy processor slows its replies.',
    },
  ],
};
