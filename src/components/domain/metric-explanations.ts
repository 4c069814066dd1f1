/** The sentence that opens when a figure is tapped. */
export const METRIC_EXPLANATIONS = {
  download:
    'How fast data reaches your phone, which decides how quickly pages, video and files arrive.',
  upload: 'How fast your phone sends data, which matters for video calls, photos and backups.',
  latency: 'How long a message takes to reach the server and come back, so lower feels quicker.',
  loadedLatency:
    'The latency while the connection is full, which is what a call feels when someone else downloads or uploads.',
  jitter:
    'How much the latency changes from one moment to the next, which makes voices and games stutter.',
  loss: 'The share of packets that never arrived, which calls and games notice from about 1%.',
  routerRtt:
    'How long a message takes to reach your router and come back, which times your Wi-Fi alone.',
  loadedRouterRtt:
    'How long your router takes to answer while the connection is full, which times your Wi-Fi alone.',
  udpJitter: 'How unevenly the packets arrived, which makes voices and games stutter.',
  udpTarget: 'The rate that the test sent at, whether or not the connection could carry it.',
  dataUsed: 'How much data this test sent and received.',
  medianLatency: 'Half of the answered checks came back faster than this, and half slower.',
  p95Latency: 'Nineteen of every twenty answered checks came back within this time.',
  bestLatency: 'The latency during the best few seconds of the survey.',
  lastLatency: 'The latency during the last few seconds of the survey.',
  worstLatency: 'The latency during the worst few seconds of the survey.',
  probeLoss: 'The share of checks that got no answer in time.',
  probeCount: 'How many small messages Wayping sent to see whether the connection answered.',
  distance: 'How far you moved while the survey was recording.',
  activeDuration: 'How long the survey recorded, without its pauses.',
  medianDownload: 'Half of the download samples were faster than this, and half slower.',
  medianUpload: 'Half of the upload samples were faster than this, and half slower.',
  stallCount: 'How many times the video stopped to wait for data.',
  stallDuration: 'How long the video spent waiting for data, in total.',
} as const;
