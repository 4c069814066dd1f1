import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { getProbeRegionName } from '@/modules/format/probe-region-name';
import { getNetworkName } from '@/modules/model/carrier';

import type { ReportContent, ReportContext } from '../report-content';
import { renderBlock, renderHeading, renderParagraph } from './blocks';
import { html, type Html } from './html';
import { listServerDescriptions } from './server-descriptions';
import { renderRow } from './table';

const DISCLAIMER =
  'This is not a certified measurement. It shows what a phone measured at the times and places given. Results vary with server, time, network and phone.';

function joinUnique(texts: readonly string[]): string {
  return [...new Set(texts)].join('; ');
}

function listDetails(context: ReportContext, { tests }: ReportContent): [string, string][] {
  const { services, formatters, servers, options } = context;
  const networks = tests.map((test) => {
    const name = getNetworkName(test);
    const { label } = NETWORK_PRESENTATIONS[test.networkType];
    return options.includesNetworkNames && name !== null ? `${name} (${label})` : label;
  });
  const probeRegions = tests.flatMap((test) =>
    test.type === 'speed' ? [] : (test.surveySummary.probeRegion ?? []),
  );
  const speedServers = listServerDescriptions(tests, servers, options.includesServerAddresses);
  const omissions = [
    !options.includesNetworkNames && 'Network names, and names that contain one',
    !options.includesServerAddresses && speedServers.length > 0 && 'Server names and addresses',
  ];

  return Object.entries({
    Network: joinUnique(networks),
    'Speed server': joinUnique(speedServers),
    'Latency server': joinUnique(probeRegions.map(getProbeRegionName)),
    // Tests do not record their phone, and sync can bring them from another one.
    'Report made on': services.deviceModel ?? 'Unknown phone',
    App: `Wayping ${services.appVersion}`,
    Created: formatters.formatDateTime(services.clock.getWallTimeMs()),
    'Time zone': services.locale.timeZone ?? 'The phone’s local time',
    'Left out for privacy': omissions.filter(Boolean).join('. '),
  }).filter(([, value]) => value !== '');
}

export function renderMethodPage(context: ReportContext, content: ReportContent): Html {
  const rows = listDetails(context, content).map(([label, value]) =>
    renderRow([
      { content: html`<span class="secondary">${label}</span>` },
      { content: value, width: 3 },
    ]),
  );
  const blocks = [
    renderHeading('How this was measured'),
    content.methodParagraphs.filter(Boolean).map(renderParagraph),
    renderBlock(renderHeading('Details'), rows),
    renderBlock(renderHeading('What this report is'), renderParagraph(DISCLAIMER)),
  ];
  return html`<section class="new-page">${blocks}</section>`;
}
