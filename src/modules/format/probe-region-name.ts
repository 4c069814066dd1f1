import type { PROBE_REGIONS } from '@/modules/network/probe/probe-service';

const NAMES_BY_REGION: Record<string, string> = {
  'us-central1': 'Iowa',
  'us-east4': 'Virginia',
  'us-west2': 'Los Angeles',
  'southamerica-east1': 'São Paulo',
  'europe-west1': 'Belgium',
  'africa-south1': 'Johannesburg',
  'me-central1': 'Doha',
  'asia-south1': 'Mumbai',
  'asia-southeast1': 'Singapore',
  'asia-northeast1': 'Tokyo',
  'australia-southeast1': 'Sydney',
} satisfies Record<(typeof PROBE_REGIONS)[number], string>;

/** Returns where `region` is, or its ID when another version of the app recorded it. */
export function getProbeRegionName(region: string): string {
  return NAMES_BY_REGION[region] ?? region;
}
