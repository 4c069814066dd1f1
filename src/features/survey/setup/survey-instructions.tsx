import Database from 'lucide-react-native/icons/database';
import Footprints from 'lucide-react-native/icons/footprints';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/app-context';

type SurveyInstructionsProps = { title: string; subtitle: string; bytesPerHour: number };

/** The instructions of a coverage or room survey: `title`, `subtitle` and its data use. */
export function SurveyInstructions({
  title,
  subtitle,
  bytesPerHour,
}: SurveyInstructionsProps): ReactElement {
  const { formatBytes } = useFormatters();
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={Footprints} />} title={title} subtitle={subtitle} />
      <ListRow
        leading={<IconTile icon={Smartphone} />}
        title="Keep Wayping open"
        subtitle="The screen stays awake. Leaving the app or locking the phone pauses the survey."
      />
      <ListRow
        leading={<IconTile icon={Database} />}
        title={`About ${formatBytes(bytesPerHour).text} an hour`}
        subtitle="Wayping times one tiny reply from the internet every 2 seconds."
      />
    </ListCard>
  );
}
