import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { SiteSelection } from '@/hooks/use-site-selection';

import { SiteChooser } from './site-chooser';

/** A row of a setup screen's ListCard, which shows and changes the test's site. */
export function SitePicker({ selection }: { selection: SiteSelection }): ReactElement {
  const { choice, selectSite } = selection;
  const [isOpen, setIsOpen] = useState(false);

  function openChooser(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={MapPinHouse} />}
        title={choice.name}
        subtitle="Place"
        onPress={openChooser}
      />
      {isOpen && (
        <SiteChooser
          title="Where are you?"
          selectedSiteId={choice.id}
          onSelect={selectSite}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
