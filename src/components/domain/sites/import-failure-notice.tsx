import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useServices } from '@/hooks/app-context';
import {
  type ImageImportFailure,
  MAX_SOURCE_MEGABYTES,
  MAX_SOURCE_MEGAPIXELS,
} from '@/modules/sites/floor-image-import';

const FAILURE_TEXTS: Record<ImageImportFailure, { title: string; message: string }> = {
  cameraDenied: {
    title: 'Wayping can’t use the camera',
    message: 'Allow the camera in Settings, or choose a picture you already have.',
  },
  pickerFailed: {
    title: 'Couldn’t get that picture',
    message: 'Check that it has downloaded to this phone and that some storage is free.',
  },
  tooLarge: {
    title: 'That picture is too large',
    message: `Use one of up to ${MAX_SOURCE_MEGAPIXELS} megapixels and ${MAX_SOURCE_MEGABYTES} MB. A screenshot of it works too.`,
  },
  unreadable: {
    title: 'Couldn’t read that picture',
    message:
      'It’s damaged, or in a format this phone can’t open. Use a JPEG, a PNG or a screenshot.',
  },
};

export function ImportFailureNotice({ reason }: { reason: ImageImportFailure }): ReactElement {
  const { linkOpener } = useServices();
  const settingsAction = {
    label: 'Open settings',
    onPress: () => void linkOpener.openAppSettings(),
  };
  useAnnouncement(FAILURE_TEXTS[reason].title);
  return (
    <Notice
      icon={ImageOff}
      tone="poor"
      {...FAILURE_TEXTS[reason]}
      action={reason === 'cameraDenied' ? settingsAction : undefined}
    />
  );
}
