import type { Diagnosis } from '@/modules/analysis/assessment/diagnosis';
import type { ServerScope } from '@/modules/analysis/assessment/server-scope';
import type { Formatters } from '@/modules/format/formatters';

const CAUSES_BEYOND_ROUTER: Record<ServerScope, string> = {
  internet: 'your provider or a distant server',
  local: 'the server or its own link to the router',
};

export function describeDiagnosis(
  { formatLatency }: Formatters,
  { cause, routerRttMs, internetRttMs }: Diagnosis,
  serverScope: ServerScope,
): string {
  const routerRtt = formatLatency(routerRttMs).text;
  if (internetRttMs === null) {
    return `Your router answered in ${routerRtt} but the internet didn’t, so the fault is most likely beyond your Wi-Fi.`;
  }

  const routerShare = `Reaching your router took ${routerRtt}, against ${formatLatency(internetRttMs).text} for the server`;
  switch (cause) {
    case 'wifi':
      return `${routerShare}, so the delay is most likely in your Wi-Fi.`;
    case 'both':
      return `${routerShare}, so the delay is partly your Wi-Fi and partly ${CAUSES_BEYOND_ROUTER[serverScope]}.`;
    case 'beyondRouter':
      return `Your router answered in ${routerRtt}, so the delay is most likely beyond your Wi-Fi: ${CAUSES_BEYOND_ROUTER[serverScope]}.`;
  }
}
