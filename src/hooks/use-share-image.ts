import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import { createFileName } from '@/modules/export/file-name';

import { useServices } from './app-context';
import { useShareFile } from './use-share-file';

type ImageSharing = { imageRef: RefObject<View | null>; isSharing: boolean; onShare: () => void };

/** Shares the view at `imageRef` as a PNG that is named after `title` and `timestamp`. */
export function useShareImage(title: string, timestamp: number): ImageSharing {
  const { viewCapturer } = useServices();
  const { shareFile, isSharing } = useShareFile();
  const imageRef = useRef<View>(null);

  function shareImage(): void {
    shareFile(async () => ({
      fileName: createFileName(title, timestamp, 'png'),
      mimeType: 'image/png',
      encoding: 'base64',
      content: await viewCapturer.capturePng(imageRef),
    }));
  }

  return { imageRef, isSharing, onShare: shareImage };
}
