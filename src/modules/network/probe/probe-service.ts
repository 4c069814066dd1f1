// The app and the `probe` function share these values.

/** An intercontinental round trip exceeds the `good` threshold, so each continent has a region. */
export const PROBE_REGIONS = [
  'us-central1',
  'us-east4',
  'us-west2',
  'southamerica-east1',
  'europe-west1',
  'africa-south1',
  'me-central1',
  'asia-south1',
  'asia-southeast1',
  'asia-northeast1',
  'australia-southeast1',
] as const;

/** Distinguishes the function's response from a captive portal's. */
export const PROBE_HEADER_NAME = 'X-Wayping-Probe';
