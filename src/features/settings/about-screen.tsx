import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/components/ui/theme';
import { useServices } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';

import { CreditsSection } from './credits-section';

const MEASUREMENT_METHODS = [
  {
    title: 'Download and upload',
    subtitle:
      'Real data moves between this phone and an iperf3 server. Only what arrives counts, and TCP’s slow first moments are left out. “At least” means that the speed was still rising, or that the phone or the UDP target was the limit.',
  },
  {
    title: 'Latency and jitter',
    subtitle:
      'Latency is the middle of ten round trips to the server, and jitter is how much they differ. “While busy” is the same trip during the transfer.',
  },
  {
    title: 'Router',
    subtitle:
      'On Wi-Fi, the middle of ten round trips to your router. It shows whether a delay starts on your Wi-Fi.',
  },
  {
    title: 'Surveys',
    subtitle:
      'Every 2 seconds, a small web request is timed and graded. Wayping measures how the connection performs, never signal strength.',
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen header={<StackHeader title="About" onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
        <Text variant="heading">Wayping</Text>
        <Text color="secondary">Version {appVersion}</Text>
      </View>
      <Section
        title="How the tests measure"
        footnote="Results vary with server, time, network and phone. They are for comparing places and times, not a guarantee."
      >
        <ListCard>
          {MEASUREMENT_METHODS.map((method) => (
            <ListRow key={method.title} {...method} />
          ))}
        </ListCard>
      </Section>
      <CreditsSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.small },
  icon: { borderRadius: radii.card, height: 84, marginBottom: spacing.medium, width: 84 },
});
