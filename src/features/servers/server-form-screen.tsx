import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useServices, useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import {
  createCustomServer,
  removeCustomServer,
  saveCustomServer,
} from '@/modules/servers/custom-servers';
import { createServerFormInput, serverFormSchema } from '@/modules/servers/server-form';

import { RemoveServerButton } from './remove-server-button';
import { ServerFields } from './server-fields';

export function ServerFormScreen({ navigation, route }: ScreenProps<'ServerForm'>): ReactElement {
  const { createId } = useServices();
  const { settingsStore } = useStores();
  const [server] = useState(() =>
    settingsStore.getState().settings.customServers.find(({ id }) => id === route.params.serverId),
  );
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: createServerFormInput(server),
  });

  // The guard has to render as disabled before the screen can close.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const saveServer = form.handleSubmit((fields) => {
    const { settings, updateSettings } = settingsStore.getState();
    updateSettings(
      saveCustomServer(settings, createCustomServer(server?.id ?? createId(), fields)),
    );
    setIsFinished(true);
  });

  function removeServer(serverId: string): void {
    const { settings, updateSettings } = settingsStore.getState();
    updateSettings(removeCustomServer(settings, serverId));
    setIsFinished(true);
  }

  return (
    <Screen
      header={
        <StackHeader title={server ? 'Edit server' : 'Add server'} onBack={navigation.goBack} />
      }
    >
      <ServerFields form={form} onSubmit={saveServer} />
      <Button label="Save" onPress={saveServer} isDisabled={isFinished} />
      {server && <RemoveServerButton server={server} onRemove={() => removeServer(server.id)} />}
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
