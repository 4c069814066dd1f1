import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatters } from '@/hooks/app-context';
import { MASK_RADIUS_M } from '@/modules/export/report/position-mask';
import type { ReportOptions } from '@/modules/export/report/report-options';

import type { ReportKind } from './report-definition';

const DISCLOSURES: Record<ReportKind, string> = {
  site: 'Your floor plans, the names of the place and its rooms, when you measured, and your phone model',
  connection: 'The place’s name and plan, when you measured, and your phone model',
  route: 'Where and when you travelled, the coordinates of outages, and your phone model',
};

type DisclosureSectionProps = { kind: ReportKind; control: Control<ReportOptions> };

export function DisclosureSection({ kind, control }: DisclosureSectionProps): ReactElement {
  const { formatDistance } = useFormatters();

  function renderSwitch(
    name: Extract<keyof ReportOptions, `includes${string}`>,
    title: string,
    subtitle: string,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SwitchRow
            title={title}
            subtitle={subtitle}
            isEnabled={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <Section
      title="What the report reveals"
      footnote="The report says what was left out. Its results stay the same."
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={Eye} />}
          title="Always included"
          subtitle={DISCLOSURES[kind]}
        />
        {renderSwitch(
          'includesNetworkNames',
          'Network names',
          'Wi-Fi and carrier names, and anything named after them',
        )}
        {renderSwitch(
          'includesServerAddresses',
          'Server addresses',
          'The name and address of each speed server',
        )}
        {kind === 'route' &&
          renderSwitch(
            'includesTripEnds',
            'Where trips start and end',
            `The first and last ${formatDistance(MASK_RADIUS_M).text}, which can show where you live`,
          )}
      </ListCard>
    </Section>
  );
}
