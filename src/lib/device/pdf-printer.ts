import { Directory, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/modules/device/pdf-printer';

/** expo-print writes here on both platforms, and deletes nothing, even after a failure. */
const OUTPUT_DIRECTORY_NAME = 'Print';

function deleteOutputDirectory(): void {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export function createDevicePdfPrinter(): PdfPrinter {
  let activeCallCount = 0;

  return {
    printToPdf: async ({ html, pageLayout: { widthPt, heightPt, marginPt } }) => {
      activeCallCount += 1;
      try {
        const { base64 } = await printToFileAsync({
          html,
          width: widthPt,
          height: heightPt,
          // Only iOS reads `margins`.
          margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
          // Android's WebView otherwise scales text by the system's font size.
          textZoom: 100,
          base64: true,
        });
        if (!base64) throw new Error(`printToFileAsync returned base64=${base64}`);
        return base64;
      } finally {
        activeCallCount -= 1;
        if (activeCallCount === 0) deleteOutputDirectory();
      }
    },
  };
}
