import { toByteArray } from 'base64-js';

import type { SharedFile } from '@/modules/device/file-sharer';

/** The browser's stand-in for the share sheet. */
export function downloadFile({ fileName, mimeType, content, encoding }: SharedFile): void {
  const data = encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
