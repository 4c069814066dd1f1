import type { PdfPrinter, PrintDocument } from '@/modules/device/pdf-printer';

export type FakePdfPrinter = PdfPrinter & { printedDocuments: PrintDocument[] };

/** Records each document, and returns only the header of a PDF. */
export function createFakePdfPrinter(): FakePdfPrinter {
  const printedDocuments: PrintDocument[] = [];
  return {
    printedDocuments,
    printToPdf: (document) => {
      printedDocuments.push(document);
      return Promise.resolve(btoa('%PDF-1.4\n'));
    },
  };
}
