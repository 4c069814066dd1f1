/** In points, of which an inch has 72. Android accepts only integers. */
export type PageLayout = { widthPt: number; heightPt: number; marginPt: number };

/** `html` must need no script or network, and repeat `marginPt` in an `@page` rule for Android. */
export type PrintDocument = { html: string; pageLayout: PageLayout };

export type PdfPrinter = {
  /** Resolves to the PDF in base64, and leaves no file behind. It cannot be cancelled. */
  printToPdf: (document: PrintDocument) => Promise<string>;
};
