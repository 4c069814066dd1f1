import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import {
  getCarrierLabel,
  getPeriodLabel,
} from '@/components/domain/dead-zones/dead-zone-presentation';
import { ListCard } from '@/components/ui/card';
import { ChipBar } from '@/components/ui/chip-bar';
import { ListRow } from '@/components/ui/list-row';
import { Chip } from '@/components/ui/pill';
import { Sheet } from '@/components/ui/sheet';
import { useTheme } from '@/components/ui/theme';
import { listTripCarriers, type TripFilter } from '@/modules/trips/trip-filter';
import type { Trip } from '@/modules/trips/trip-record';

const PERIODS_DAYS = [7, 30, 90, 365, undefined];

type TripFilterBarProps = {
  trips: readonly Trip[];
  filter: TripFilter;
  onChange: (filter: TripFilter) => void;
};

export function TripFilterBar({ trips, filter, onChange }: TripFilterBarProps): ReactElement {
  const { tones } = useTheme();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const carriers = listTripCarriers(trips);
  const hasCarrierChoice = carriers.length > 1 || filter.carrier !== undefined;

  function selectPeriod(periodDays: TripFilter['periodDays']): void {
    setIsPeriodSheetOpen(false);
    onChange({ ...filter, periodDays });
  }

  return (
    <>
      <ChipBar>
        <Chip
          icon={Calendar}
          label={getPeriodLabel(filter.periodDays)}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
        {hasCarrierChoice &&
          [undefined, ...carriers].map((carrier) => (
            <Chip
              key={String(carrier)}
              label={getCarrierLabel(carrier)}
              isSelected={carrier === filter.carrier}
              onPress={() => onChange({ ...filter, carrier })}
            />
          ))}
      </ChipBar>
      {isPeriodSheetOpen && (
        <Sheet title="Period" onClose={() => setIsPeriodSheetOpen(false)}>
          <ListCard>
            {PERIODS_DAYS.map((periodDays) => (
              <ListRow
                key={String(periodDays)}
                title={getPeriodLabel(periodDays)}
                trailing={
                  periodDays === filter.periodDays && (
                    <Check aria-label="Selected" size={20} color={tones.accent.text} />
                  )
                }
                onPress={() => selectPeriod(periodDays)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
