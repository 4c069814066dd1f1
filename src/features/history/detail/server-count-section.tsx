import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatters } from '@/hooks/app-context';
import { NO_SERVER_COUNTS, type SpeedResult } from '@/modules/model/speed-result';

/** Lists only the counts that the server reported. */
export function ServerCountSection({ result }: { result: SpeedResult }): ReactElement | null {
  const { formatInteger } = useFormatters();
  const download = result.download?.serverCounts ?? NO_SERVER_COUNTS;
  const upload = result.upload?.serverCounts ?? NO_SERVER_COUNTS;
  const rows = [
    {
      title: 'Retransmits',
      subtitle: 'Segments sent again in the download',
      count: download.retransmitCount,
    },
    { title: 'Datagrams sent', subtitle: 'In the download', count: download.sentDatagramCount },
    { title: 'Datagrams received', subtitle: 'In the upload', count: upload.receivedDatagramCount },
    {
      title: 'Datagrams lost',
      subtitle: 'In the upload, up to the last one received',
      count: upload.lostDatagramCount,
    },
  ].flatMap(({ count, ...texts }) =>
    count === null ? [] : { ...texts, value: formatInteger(count) },
  );
  if (rows.length === 0) return null;

  return (
    <Section title="Counted by the server">
      <ListCard>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}
