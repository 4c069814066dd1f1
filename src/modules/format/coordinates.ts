import type { Coordinates } from '@/modules/model/position';

/** "52.37022, 4.89517" in every locale, because maps apps expect a decimal point. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
