import type { Diagnosis } from '@/modules/analysis/diagnosis';
import type { Formatters } from '@/modules/format/formatters';

export function describeDiagnosis(
  { formatLatency }: Formatters,
  { cause, routerRttMs, internetRttMs }: Diagnosis,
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
      return `${routerShare}, so the delay is partly your Wi-Fi and partly your provider or a distant server.`;
    case 'beyondRouter':
      return `Your router answered in ${routerRtt}, so the delay is most likely beyond your Wi-Fi: your provider or a distant server.`;
  }
}
