import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useStores } from '@/hooks/app-context';
import { showErrorToast, showToast } from '@/hooks/toasts';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function DiscardSurveyButton(): ReactElement {
  const navigation = useAppNavigation();
  const { discardSurvey } = useStores().surveyStore.getState();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): void {
    setIsConfirming(false);
    if (!discardSurvey()) return showErrorToast('Couldn’t discard the survey. Try again.');
    showToast('Survey discarded');
    navigation.popToTop();
  }

  return (
    <>
      <Button label="Discard survey" variant="link" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          isDestructive
          title="Discard this survey?"
          message="Everything it recorded will be deleted. This can’t be undone."
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
