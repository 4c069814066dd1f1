import { createComparisonKey } from '@/lib/utils/text';

const FIRST_FLOOR_NAMES = ['Ground floor', 'Upper floor'];

/** Returns a name that none of a site's `floors` has. */
export function suggestFloorName(floors: readonly { name: string }[]): string {
  const usedKeys = new Set(floors.map(({ name }) => createComparisonKey(name)));
  for (let index = 0; ; index += 1) {
    const name = FIRST_FLOOR_NAMES[index] ?? `Floor ${index + 1}`;
    if (!usedKeys.has(createComparisonKey(name))) return name;
  }
}
