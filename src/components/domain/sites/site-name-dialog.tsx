import type { ReactElement } from 'react';

import { NameDialog } from '@/components/ui/name-dialog';
import { siteFieldsSchema } from '@/modules/sites/site-fields';

const formSchema = siteFieldsSchema.pick({ name: true });

type SiteNameDialogProps = { onSubmit: (name: string) => void; onCancel: () => void };

export function SiteNameDialog(props: SiteNameDialogProps): ReactElement {
  return (
    <NameDialog
      {...props}
      title="New place"
      label="Place name"
      placeholder="Home, office, a customer…"
      confirmLabel="Add"
      schema={formSchema}
    />
  );
}
