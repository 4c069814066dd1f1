import type { TimeSlicer } from '@/lib/utils/time-slicer';
import type { Services } from '@/modules/app/services';
import type { Stores } from '@/modules/app/stores';
import type { NameRedactor } from '@/modules/export/report/name-redaction';
import type { ReportOptions } from '@/modules/export/report/report-options';
import type { Formatters } from '@/modules/format/formatters';
import type { Server } from '@/modules/model/server';
import type { Test } from '@/modules/model/test-record';

import type { Figure, ReportConclusion } from './document/blocks';
import type { HtmlContent } from './document/html';

/** What every part of one report is built with. */
export type ReportContext = {
  services: Services;
  stores: Stores;
  formatters: Formatters;
  servers: readonly Server[];
  options: ReportOptions;
  redactor: NameRedactor;
  signal: AbortSignal;
  timeSlicer: TimeSlicer;
  /** Takes the fraction of the tests that have been read. */
  onProgress: (ratio: number) => void;
};

/** What differs between the kinds of report. `renderDocument` adds the rest. */
export type ReportContent = {
  /** The tests that the report rests on. They give its dates and servers. */
  tests: readonly Test[];
  conclusion: ReportConclusion;
  figures: Figure[];
  /** What qualifies the conclusion, such as data that is missing or hidden. On the first page. */
  caveats: (string | false)[];
  sections: HtmlContent;
  methodParagraphs: (string | false)[];
};
