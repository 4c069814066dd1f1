import { createTimeSlicer } from '@/lib/utils/time-slicer';
import { applyTimeout } from '@/lib/utils/timeouts';
import type { SharedFile } from '@/modules/device/file-sharer';
import { createFileName } from '@/modules/export/file-name';

import { renderDocument } from './document/render-document';
import type { ReportContext } from './report-content';
import { createReportRedactor, getDefaultTitle, type ReportDefinition } from './report-definition';

/** expo-print never settles if its WebView's process ends. */
const PRINT_TIMEOUT_MS = 120_000;

type ReportRequest = Omit<ReportContext, 'redactor' | 'timeSlicer'>;

/** Reports a progress of 1 while it prints. Rejects with a CancellationError after `signal` aborts. */
export async function createReportFile(
  definition: ReportDefinition,
  request: ReportRequest,
): Promise<SharedFile> {
  const { services, options, signal } = request;
  const { clock, pdfPrinter } = services;
  const timeSlicer = createTimeSlicer(clock, signal);
  const redactor = createReportRedactor(definition, options.includesNetworkNames);
  const context = { ...request, redactor, timeSlicer };
  const title = options.title || getDefaultTitle(definition, options.includesNetworkNames);

  const reportContent = await definition.buildContent(context);
  await timeSlicer.yieldIfDue();
  request.onProgress(1);
  const printing = pdfPrinter.printToPdf(renderDocument(context, title, reportContent));
  const content = await applyTimeout(clock, printing, PRINT_TIMEOUT_MS);
  await timeSlicer.yieldIfDue();

  const fileName = createFileName(title, clock.getWallTimeMs(), 'pdf');
  return { fileName, mimeType: 'application/pdf', content, encoding: 'base64' };
}
