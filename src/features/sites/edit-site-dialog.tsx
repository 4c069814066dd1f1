import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { useServices, useStores } from '@/hooks/app-context';
import type { Site } from '@/modules/model/site';
import { siteFieldsSchema } from '@/modules/sites/site-fields';

const formSchema = z.object({
  name: siteFieldsSchema.shape.name,
  // A pipe would report an issue under the index of its line, where the field cannot show it.
  wifiNames: z.string().transform((text, context) => {
    const { data, error } = siteFieldsSchema.shape.wifiNames.safeParse(text.split('\n'));
    for (const { message } of error?.issues ?? []) context.addIssue(message);
    return data ?? z.NEVER;
  }),
});

export function EditSiteDialog({
  site,
  onClose,
}: {
  site: Site;
  onClose: () => void;
}): ReactElement {
  const { logger } = useServices();
  const { siteStore } = useStores();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: site.name, wifiNames: site.wifiNames.join('\n') },
  });

  const saveSite = handleSubmit((fields) => {
    try {
      siteStore.getState().updateSite(site.id, fields);
      onClose();
    } catch (error) {
      logger.logError(`Updating a site failed: siteId=${site.id}`, error);
      setError('name', { message: 'Couldn’t save. Free up some storage, then try again.' });
    }
  });

  return (
    <Dialog
      title="Edit place"
      confirmLabel="Save"
      onConfirm={() => void saveSite()}
      onCancel={onClose}
    >
      <FormField control={control} name="name" label="Place name" enterKeyHint="done" />
      <FormField
        control={control}
        name="wifiNames"
        label="Wi-Fi names"
        hint="One on each line. Tests on these networks join this place."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Dialog>
  );
}
