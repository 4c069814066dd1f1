// The app bundles this file and the `iperf` function serves it, so deploying the function updates
// the list on installed phones.
import type { Server } from '@/modules/model/server';

/** The list is a selection from this source. Its licence requires the notice in every copy. */
export const SERVER_LIST_SOURCE = {
  url: 'https://github.com/R0GGER/public-iperf3-servers',
  licenseNotice: `MIT License

Copyright (c) 2022 R0GGER

Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`,
};

type ServerRow = [
  operator: string,
  city: string,
  countryCode: string,
  host: string,
  firstPort: number,
  lastPort: number,
  supportsUdp: boolean,
];

const ROWS_BY_CONTINENT: Record<string, ServerRow[]> = {
  Africa: [
    ['Mauritius Telecom', 'Floreal', 'MU', 'speedtestfl.telecom.mu', 5200, 5209, true],
    ['MWEB', 'Johannesburg', 'ZA', 'speedtest-mweb-jhb.as20011.net', 5201, 5210, false],
    ['mymanga.pro', 'Nairobi', 'KE', 'speed.mymanga.pro', 9202, 9240, false],
  ],
  Asia: [
    ['Leaseweb', 'Hong Kong', 'HK', 'speedtest.hkg12.hk.leaseweb.net', 5201, 5210, false],
    ['Leaseweb', 'Tokyo', 'JP', 'speedtest.tyo11.jp.leaseweb.net', 5201, 5210, false],
    ['Leaseweb', 'Singapore', 'SG', 'speedtest.sin1.sg.leaseweb.net', 5201, 5210, false],
    ['OVHcloud', 'Singapore', 'SG', 'sgp.proof.ovh.net', 5201, 5210, true],
    ['Uztelecom', 'Tashkent', 'UZ', 'speedtest.uztelecom.uz', 5200, 5209, true],
  ],
  Europe: [
    ['Clouvider', 'London', 'GB', 'lon.speedtest.clouvider.net', 5200, 5209, false],
    ['Clouvider', 'Amsterdam', 'NL', 'ams.speedtest.clouvider.net', 5200, 5209, true],
    ['Clouvider', 'Frankfurt', 'DE', 'fra.speedtest.clouvider.net', 5200, 5209, true],
    ['Scaleway', 'Paris', 'FR', 'iperf.online.net', 5200, 5209, true],
    ['MilkyWan', 'Croissy-Beaubourg', 'FR', 'speedtest.milkywan.fr', 9200, 9240, true],
    ['Init7', 'Winterthur', 'CH', 'speedtest.init7.net', 5201, 5204, true],
    ['wilhelm.tel', 'Norderstedt', 'DE', 'speedtest.wtnet.de', 5200, 5209, true],
    ['Hiper', 'Copenhagen', 'DK', 'speedtest.hiper.dk', 5201, 5205, true],
  ],
  'North America': [
    ['Clouvider', 'Ashburn', 'US', 'ash.speedtest.clouvider.net', 5200, 5209, true],
    ['Clouvider', 'Dallas', 'US', 'dal.speedtest.clouvider.net', 5200, 5209, true],
    ['Clouvider', 'Los Angeles', 'US', 'la.speedtest.clouvider.net', 5200, 5209, true],
    ['Leaseweb', 'New York City', 'US', 'speedtest.nyc1.us.leaseweb.net', 5201, 5210, true],
    ['Leaseweb', 'Chicago', 'US', 'speedtest.chi11.us.leaseweb.net', 5201, 5210, false],
    ['Leaseweb', 'Miami', 'US', 'speedtest.mia11.us.leaseweb.net', 5201, 5210, false],
    ['Leaseweb', 'Seattle', 'US', 'speedtest.sea11.us.leaseweb.net', 5201, 5210, false],
    ['Leaseweb', 'Montreal', 'CA', 'speedtest.mtl2.ca.leaseweb.net', 5201, 5210, false],
    ['Cable & Wireless', 'Panamá', 'PA', 'speedtest6.cwpanama.net', 5505, 5509, true],
  ],
  'South America': [
    ['WOM', 'Antofagasta', 'CL', 'sp11.wom.cl', 5201, 5210, true],
    ['Masnet', 'Portoviejo', 'EC', 'speedtest.masnet.ec', 5201, 5209, false],
  ],
  Oceania: [
    ['Leaseweb', 'Sydney', 'AU', 'speedtest.syd12.au.leaseweb.net', 5201, 5210, false],
    ['OVHcloud', 'Sydney', 'AU', 'syd.proof.ovh.net', 5201, 5210, true],
    ['linetest.nz', 'Auckland', 'NZ', 'akl.linetest.nz', 5301, 5309, false],
    ['Lagoon', 'Noumea', 'NC', 'speedtest.lagoon.nc', 5202, 5210, false],
  ],
};

export const BUILT_IN_SERVERS: Server[] = Object.entries(ROWS_BY_CONTINENT).flatMap(
  ([continent, rows]) =>
    rows.map(([operator, city, countryCode, host, first, last, supportsUdp]) => ({
      id: host,
      name: `${operator} ${city}`,
      host,
      portRange: { first, last },
      city,
      countryCode,
      continent,
      supportsUdp,
      builtIn: true,
    })),
);
