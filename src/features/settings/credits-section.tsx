import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/components/ui/theme';
import { useServices } from '@/hooks/app-context';
import { showErrorToast } from '@/hooks/toasts';
import { SERVER_LIST_SOURCE } from '@/modules/servers/built-in-servers';

const CREDITS = [
  {
    title: 'iperf3',
    subtitle: 'The open-source testing tool by ESnet, whose protocol the speed test speaks',
    url: 'https://software.es.net/iperf/',
  },
  {
    title: 'Public iperf3 servers',
    subtitle: 'Listed by R0GGER, and run by their operators',
    url: SERVER_LIST_SOURCE.url,
  },
];
const LICENSE_TITLE = 'Server list licence';

export function CreditsSection(): ReactElement {
  const { linkOpener, logger } = useServices();
  const { colors } = useTheme();
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);

  function openWebPage(url: string): void {
    linkOpener.openWebPage(url).catch((error: unknown) => {
      logger.logError(`Opening url=${url} failed`, error);
      showErrorToast('Couldn’t open the page', { description: url });
    });
  }

  return (
    <Section title="Credits">
      <ListCard>
        {CREDITS.map(({ url, ...text }) => (
          <ListRow
            key={url}
            {...text}
            trailing={<ExternalLink size={18} color={colors.textSecondary} />}
            onPress={() => openWebPage(url)}
          />
        ))}
        <ListRow title={LICENSE_TITLE} onPress={() => setIsLicenseOpen(true)} />
      </ListCard>
      {isLicenseOpen && (
        <Sheet title={LICENSE_TITLE} onClose={() => setIsLicenseOpen(false)}>
          <Text variant="caption" color="secondary">
            {SERVER_LIST_SOURCE.licenseNotice}
          </Text>
        </Sheet>
      )}
    </Section>
  );
}
