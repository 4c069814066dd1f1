import CardSim from 'lucide-react-native/icons/card-sim';
import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { CarrierChooser } from '@/components/domain/carriers/carrier-chooser';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/hooks/app-context';
import { useSetting } from '@/hooks/use-setting';
import { getCurrentCarrier } from '@/modules/model/carrier';

/** Shows the carrier that new tests are saved with, and changes it. */
export function CarrierPicker(): ReactElement {
  const { networkMonitor } = useServices();
  const [chosenCarrier, setChosenCarrier] = useSetting('chosenCarrier');
  const [isOpen, setIsOpen] = useState(false);
  const carrier = useSyncExternalStore(networkMonitor.subscribe, () =>
    getCurrentCarrier(networkMonitor.getState(), chosenCarrier),
  );

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={CardSim} />}
          title={carrier ?? 'Set your carrier'}
          subtitle={carrier === null ? 'To compare carriers later' : 'Carrier'}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <CarrierChooser
          chosenCarrier={chosenCarrier}
          onSelect={setChosenCarrier}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
