import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useServices, useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import {
  createCustomServer,
  findDuplicateServer,
  removeCustomServer,
  saveCustomServer,
} from '@/modules/servers/custom-servers';
import { createServerFormInput, serverFormSchema } from '@/modules/servers/server-form';

import { ServerFields } from './server-fields';
import { useUpdateServers } from './use-update-servers';

export function ServerFormScreen({ navigation, route }: ScreenProps<'ServerForm'>): ReactElement {
  const { createId } = useServices();
  const { settingsStore } = useStores();
  const updateServers = useUpdateServers();
  const [server] = useState(() =>
    settingsStore.getState().settings.customServers.find(({ id }) => id === route.params.serverId),
  );
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: createServerFormInput(server),
  });

  // The guard has to render as disabled before the screen can close.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const saveServer = form.handleSubmit((fields) => {
    const { settings } = settingsStore.getState();
    const newServer = createCustomServer(server?.id ?? createId(), fields);
    const duplicate = findDuplicateServer(settings.customServers, newServer);
    if (duplicate !== null) {
      form.setError(
        'address',
        { message: `You already have this server, as “${duplicate.name}”.` },
        { shouldFocus: true },
      );
      return;
    }
    updateServers(saveCustomServer(settings, newServer));
    setIsFinished(true);
  });

  function removeServer(serverId: string): void {
    updateServers(removeCustomServer(settingsStore.getState().settings, serverId));
    setIsConfirmingRemoval(false);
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
      {server && (
        <Button
          label="Remove server"
          variant="secondary"
          icon={Trash}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {server && isConfirmingRemoval && (
        <Dialog
          title={`Remove “${server.name}”?`}
          message="Tests that used it stay in History."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeServer(server.id)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
