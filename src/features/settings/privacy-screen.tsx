import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Router from 'lucide-react-native/icons/router';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import type { ScreenProps } from '@/hooks/use-app-navigation';

type PrivacySection = {
  title: string;
  rows: { icon: LucideIcon; title: string; subtitle: string }[];
};

/** Summarizes docs/privacy.md. Change both together. */
const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'What Wayping asks for',
    rows: [
      {
        icon: MapPin,
        title: 'Location',
        subtitle:
          'Places results on a map and reveals the Wi-Fi’s name. It’s only read while Wayping is on screen.',
      },
      {
        icon: Camera,
        title: 'Camera',
        subtitle: 'Only to photograph a floor plan. The saved copy doesn’t say where it was taken.',
      },
      {
        icon: Router,
        title: 'Local network',
        subtitle: 'Times your router, and reaches your own servers.',
      },
    ],
  },
  {
    title: 'What leaves this phone',
    rows: [
      {
        icon: Gauge,
        title: 'Test traffic',
        subtitle:
          'Speed test servers and Wayping’s own see your IP address, but not your route or account. Streaming keeps a scrambled form of that address for about a day.',
      },
      {
        icon: MapIcon,
        title: 'The area on a map',
        subtitle: 'Google Maps sees the area in view, and collects its own diagnostics.',
      },
      {
        icon: Cloud,
        title: 'Your tests, if you sign in',
        subtitle:
          'Your email address, places, floor plans and tests, with their routes and network names, are stored with Google Firebase. No other user can read them.',
      },
      {
        icon: Share,
        title: 'What you share',
        subtitle:
          'Exported files can hold positions, network names and server addresses. A report shows what it reveals before you send it.',
      },
      {
        icon: Smartphone,
        title: 'Your phone’s backup',
        subtitle: 'If it’s on, Apple or Google keeps a copy of your tests and sign-in.',
      },
    ],
  },
  {
    title: 'Deleting',
    rows: [
      {
        icon: Trash,
        title: 'A test',
        subtitle:
          'Delete it in History to erase its name, route and results. Only its type, times, status, kind of network and data use remain.',
      },
      {
        icon: UserX,
        title: 'Your account',
        subtitle: '“Delete account data” in Settings erases your sign-in and everything synced.',
      },
    ],
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Privacy" onBack={navigation.goBack} />}>
      <ConclusionBanner
        icon={ShieldCheck}
        tone="good"
        title="Your tests are yours"
        evidence="Wayping has no ads or analytics. Unless you sign in, it receives none of your results or routes."
      />
      {PRIVACY_SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListCard>
            {rows.map(({ icon, ...text }) => (
              <ListRow key={text.title} leading={<IconTile icon={icon} />} {...text} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
