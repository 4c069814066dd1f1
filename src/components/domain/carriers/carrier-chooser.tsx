import CardSim from 'lucide-react-native/icons/card-sim';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { getCarrierKey, isSameCarrier, listCarriers } from '@/modules/model/carrier';
import { nameSchema } from '@/modules/model/name-schema';

import { SelectionBadge } from '../badge';
import { NameDialog } from '../name-dialog';

const carrierNameSchema = nameSchema.refine(
  (name) => getCarrierKey(name) !== '',
  'Enter the carrier’s name.',
);

type CarrierChooserProps = {
  /** Null stands for the name that the phone reports. */
  chosenCarrier: string | null;
  onSelect: (carrier: string | null) => void;
  onClose: () => void;
};

/** A sheet of the carriers in History, and a dialog that names a new one. It opens on mount. */
export function CarrierChooser({
  chosenCarrier,
  onSelect,
  onClose,
}: CarrierChooserProps): ReactElement {
  const [isNaming, setIsNaming] = useState(false);
  const carriers = listCarriers([
    { networkType: 'cellular', carrierOrSsid: null, chosenCarrier },
    ...useFinishedTests(),
  ]);

  function selectCarrier(carrier: string | null): void {
    onSelect(carrier);
    onClose();
  }

  function selectByName(name: string): void {
    selectCarrier(carriers.find((carrier) => isSameCarrier(carrier, name)) ?? name);
  }

  return (
    <>
      <Sheet title="Carrier for mobile data" onClose={onClose}>
        <View>
          <ListRow
            leading={<IconTile icon={Plus} />}
            title="New carrier"
            titleColor="accent"
            trailing={null}
            onPress={() => setIsNaming(true)}
          />
          {carriers.map((carrier) => (
            <ListRow
              key={carrier}
              leading={<IconTile icon={CardSim} />}
              title={carrier}
              badge={carrier === chosenCarrier && <SelectionBadge />}
              trailing={null}
              onPress={() => selectCarrier(carrier)}
            />
          ))}
          <ListRow
            leading={<IconTile icon={Smartphone} />}
            title="Automatic"
            subtitle="The name your phone reports, if any"
            badge={chosenCarrier === null && <SelectionBadge />}
            trailing={null}
            onPress={() => selectCarrier(null)}
          />
        </View>
      </Sheet>
      {isNaming && (
        <NameDialog
          title="New carrier"
          label="Carrier name"
          schema={carrierNameSchema}
          onSave={selectByName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
