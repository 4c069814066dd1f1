import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatters } from '@/hooks/app-context';
import { useSetting } from '@/hooks/use-setting';

const LIMIT_TITLE = 'Cellular data limit';
const LIMITS_BYTES = [500_000_000, 2_000_000_000, 5_000_000_000, null];

export function CellularLimitSection({ surveyName }: { surveyName: string }): ReactElement {
  const { formatBytes } = useFormatters();
  const [limitBytes, setLimitBytes] = useSetting('cellularLimitBytes');
  const options = LIMITS_BYTES.map((value) => ({
    value,
    label: value === null ? 'Off' : formatBytes(value).text,
  }));
  const footnote =
    limitBytes === null
      ? `The ${surveyName} uses cellular data until you stop it.`
      : `At the limit, the ${surveyName} carries on with quality only. Wi-Fi doesn’t count.`;

  return (
    <Section title={LIMIT_TITLE} footnote={footnote}>
      <SegmentedControl
        label={LIMIT_TITLE}
        options={options}
        selectedValue={limitBytes}
        onChange={setLimitBytes}
      />
    </Section>
  );
}
