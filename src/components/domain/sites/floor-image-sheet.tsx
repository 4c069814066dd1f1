import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices, useStores } from '@/hooks/app-context';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useFloorImageImport } from '@/hooks/use-floor-image-import';
import { useSurveysOfFloor } from '@/hooks/use-floor-survey';
import type { Floor } from '@/modules/model/site';
import type { FloorImageInput } from '@/modules/sites/site-fields';

import { FloorPreview } from './floor-preview';
import { ImportFailureNotice } from './import-failure-notice';

type FloorImageSheetProps = { floor: Floor; title: string; onClose: () => void };

/** Adds or replaces the image of an existing floor. */
export function FloorImageSheet({ floor, title, onClose }: FloorImageSheetProps): ReactElement {
  const { imageService } = useServices();
  const attemptWrite = useAttemptWrite();
  const { siteStore } = useStores();
  const hasSurveys = useSurveysOfFloor(floor.id).length > 0;
  const { mutate: importImage, data: outcome, isPending } = useFloorImageImport();

  function saveImage(image: FloorImageInput): void {
    if (attemptWrite(() => siteStore.getState().setFloorImage(floor.id, image))) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {outcome?.status === 'failed' && <ImportFailureNotice reason={outcome.reason} />}
      {outcome?.status === 'imported' && <FloorPreview image={outcome.image} />}
      {hasSurveys && (
        <Text color="secondary">
          Earlier surveys get this picture too. Their points don’t move, so use one with the same
          framing.
        </Text>
      )}
      {outcome?.status === 'imported' && (
        <Button label="Use this picture" onPress={() => saveImage(outcome.image)} />
      )}
      <ButtonRow>
        {imageService.canUseCamera && (
          <Button
            variant="secondary"
            icon={Camera}
            label="Take photo"
            isDisabled={isPending}
            onPress={() => importImage('camera')}
          />
        )}
        <Button
          variant="secondary"
          icon={ImageIcon}
          label="Pick image"
          isLoading={isPending}
          onPress={() => importImage('library')}
        />
      </ButtonRow>
    </Sheet>
  );
}
