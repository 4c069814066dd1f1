import type { SharedFile } from '@/modules/device/file-sharer';
import { downloadFile } from '@dev/stand-ins/download-file';
import type { FakePdfPrinter } from '@dev/stand-ins/fake-pdf-printer';

function openPrintDialog(html: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** A web page cannot make a PDF, so a report opens in the print dialog, which can save one. */
export function createBrowserShareSheet(pdfPrinter: FakePdfPrinter): (file: SharedFile) => void {
  return (file) => {
    const lastDocument = pdfPrinter.printedDocuments.at(-1);
    if (file.mimeType === 'application/pdf' && lastDocument) openPrintDialog(lastDocument.html);
    else downloadFile(file);
  };
}
