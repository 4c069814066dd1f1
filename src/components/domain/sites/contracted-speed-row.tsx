import { zodResolver } from '@hookform/resolvers/zod';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCanEditRecord, useEditableRecords } from '@/hooks/use-can-edit-record';
import { useSites } from '@/hooks/use-sites';
import { getContractedSpeeds } from '@/modules/analysis/trends/contracted-speeds';
import type { Site } from '@/modules/model/site';
import {
  contractedSpeedInputSchema,
  formatContractedSpeedInput,
} from '@/modules/sites/contracted-speed-input';
import { getSiteGroupKey, hasWifiName, type SiteGroup } from '@/modules/sites/site-groups';

import { MoveTestsSheet } from './move-tests-sheet';
import { describeSiteGroup } from './site-presentation';
import { describeContractedSpeeds } from '../trends/trend-presentation';

const formSchema = z.object({ speeds: contractedSpeedInputSchema });

type ContractedSpeedDialogProps = {
  group: SiteGroup;
  onCreateSite: (siteId: string) => void;
  onClose: () => void;
};

function ContractedSpeedDialog(props: ContractedSpeedDialogProps): ReactElement {
  const { group, onCreateSite, onClose } = props;
  const formatters = useFormatters();
  const { siteStore } = useStores();
  const { logger } = useServices();
  const { name } = describeSiteGroup(group);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { speeds: group.kind === 'site' ? formatContractedSpeedInput(group.site) : '' },
  });
  const { data: fields } = contractedSpeedInputSchema.safeParse(
    useWatch({ control, name: 'speeds' }),
  );
  const interpretation = describeContractedSpeeds(formatters, {
    download: fields?.contractedDownMbps ?? null,
    upload: fields?.contractedUpMbps ?? null,
  });
  const saveNote = group.kind === 'site' ? '' : `. Saves “${name}” as a place.`;
  const hint =
    interpretation === null
      ? 'For example 100/20, or 1 Gbit. Leave it empty for no plan.'
      : interpretation + saveNote;

  const submitForm = handleSubmit(({ speeds }) => {
    const { updateSite, createSite } = siteStore.getState();
    try {
      if (group.kind === 'site') updateSite(group.site.id, speeds);
      else if (interpretation !== null)
        onCreateSite(createSite({ name, wifiNames: [name], ...speeds }).id);
      onClose();
    } catch (error) {
      logger.logError('Saving contracted speeds failed', error);
      setError('speeds', {
        message: 'Couldn’t save your plan. Free up some storage and try again.',
      });
    }
  });

  return (
    <Dialog
      title="The speeds you pay for"
      confirmLabel="Save"
      onConfirm={() => void submitForm()}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="speeds"
        label="Download / upload, in Mbit/s"
        placeholder="100/20"
        hint={hint}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}

/** Whether a new site with the network's Wi-Fi name would receive the network's tests. */
function isUnassignedWifiName(wifiName: string | null, sites: readonly Site[]): boolean {
  if (!wifiName?.trim()) return false;
  return !sites.some((site) => hasWifiName(site, wifiName));
}

/**
 * Shows and edits the contracted speeds of a site or a Wi-Fi network. When the network's tests join
 * a site, it updates the screen's `groupKey` parameter.
 */
export function ContractedSpeedRow({ group }: { group: SiteGroup }): ReactElement {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const sites = useSites();
  const editableTests = useEditableRecords(group.tests);
  const canEdit = useCanEditRecord(group.kind === 'site' ? group.site : { userId: null });
  const description = describeContractedSpeeds(useFormatters(), getContractedSpeeds(group));
  const needsMove = group.kind === 'network' && !isUnassignedWifiName(group.networkName, sites);
  const prompt = needsMove ? 'First choose the place of these tests' : 'Add the speeds you pay for';
  const closeEditor = (): void => setIsOpen(false);
  const showSite = (siteId: string): void =>
    navigation.setParams({ groupKey: getSiteGroupKey(siteId) });

  return (
    <>
      <ListRow
        leading={<IconTile icon={ReceiptText} />}
        title="Your plan"
        subtitle={description ?? (canEdit ? prompt : 'None entered')}
        onPress={canEdit ? () => setIsOpen(true) : undefined}
      />
      {isOpen && needsMove && (
        <MoveTestsSheet
          testIds={editableTests.map(({ id }) => id)}
          currentSiteId={null}
          onMoved={showSite}
          onClose={closeEditor}
        />
      )}
      {isOpen && !needsMove && (
        <ContractedSpeedDialog group={group} onCreateSite={showSite} onClose={closeEditor} />
      )}
    </>
  );
}
