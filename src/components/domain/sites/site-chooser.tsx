import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useEditableSites } from '@/hooks/use-sites';
import { createComparisonKey } from '@/lib/utils/text';
import type { SiteChoice } from '@/modules/sites/site-choice';
import { siteFieldsSchema } from '@/modules/sites/site-fields';

import { SelectionBadge } from '../badge';
import { NameDialog } from '../name-dialog';

type SiteChooserProps = {
  title: string;
  selectedSiteId: string | null;
  onSelect: (choice: SiteChoice) => void;
  onClose: () => void;
};

/** A sheet of the editable sites, and a dialog that names a new one. It opens on mount. */
export function SiteChooser({
  title,
  selectedSiteId,
  onSelect,
  onClose,
}: SiteChooserProps): ReactElement {
  const sites = useEditableSites();
  const [isNaming, setIsNaming] = useState(false);

  function selectSite(choice: SiteChoice): void {
    onSelect(choice);
    onClose();
  }

  function selectByName(name: string): void {
    const key = createComparisonKey(name);
    selectSite(sites.find((site) => createComparisonKey(site.name) === key) ?? { id: null, name });
  }

  return (
    <>
      <Sheet title={title} onClose={onClose}>
        <View>
          <ListRow
            leading={<IconTile icon={Plus} />}
            title="New place"
            titleColor="accent"
            trailing={null}
            onPress={() => setIsNaming(true)}
          />
          {sites.map((site) => (
            <ListRow
              key={site.id}
              leading={<IconTile icon={MapPinHouse} />}
              title={site.name}
              subtitle={site.wifiNames.join(', ') || undefined}
              badge={site.id === selectedSiteId && <SelectionBadge />}
              trailing={null}
              onPress={() => selectSite(site)}
            />
          ))}
        </View>
      </Sheet>
      {isNaming && (
        <NameDialog
          title="New place"
          label="Place name"
          placeholder="Home, office, a customer…"
          confirmLabel="Add"
          schema={siteFieldsSchema.shape.name}
          onSave={selectByName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
