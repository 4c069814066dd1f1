import {
  describeCarrierBasis,
  describeCarrierComparison,
  listCarrierOmissions,
  listCarrierRows,
} from '@/components/domain/carriers/carrier-presentation';
import {
  type CarrierComparison,
  type CarrierPair,
  type CarrierSide,
  compareCarriers,
} from '@/modules/analysis/carriers/carrier-comparison';
import { listCarriers } from '@/modules/model/carrier';
import type { Trip } from '@/modules/trips/trip-record';

import { renderBlock, renderCaption, renderFinding, renderHeading } from '../document/blocks';
import type { Html } from '../document/html';
import { renderTable } from '../document/table';
import type { ReportContext } from '../report-content';

type CarrierLabeler = (carrier: string) => string;

async function renderComparison(
  context: ReportContext,
  comparison: CarrierComparison,
): Promise<Html> {
  const { formatters } = context;
  const { before, after } = comparison;
  return renderBlock(
    renderHeading(`${after.carrier} against ${before.carrier}`),
    renderFinding(describeCarrierComparison(formatters, comparison)),
    await renderTable(context, {
      items: listCarrierRows(formatters, comparison),
      columns: [
        { label: 'On the same roads', renderCell: ({ label }) => label },
        { label: after.carrier, renderCell: (row) => row.after ?? 'Not measured' },
        { label: before.carrier, renderCell: (row) => row.before ?? 'Not measured' },
      ],
    }),
    renderCaption(
      [
        describeCarrierBasis(formatters, comparison),
        ...listCarrierOmissions(formatters, comparison),
      ].join(' '),
    ),
  );
}

/** Compares each pair of carriers that measured the same ground. */
export async function renderCarrierSections(
  context: ReportContext,
  trips: readonly Trip[],
  getLabel: CarrierLabeler,
): Promise<Html[]> {
  const carriers = listCarriers(trips.map(({ test }) => test));
  const pairs = carriers.flatMap((first, index) =>
    carriers.slice(index + 1).map((second): CarrierPair => [first, second]),
  );
  const labelSide = (side: CarrierSide): CarrierSide => ({
    ...side,
    carrier: getLabel(side.carrier),
  });

  const sections: Html[] = [];
  for (const pair of pairs) {
    const comparison = await compareCarriers(trips, pair, context.timeSlicer);
    if (comparison.outcome === 'noOverlap') continue;
    const { before, after } = comparison;
    sections.push(
      await renderComparison(context, {
        ...comparison,
        before: labelSide(before),
        after: labelSide(after),
      }),
    );
  }
  return sections;
}
