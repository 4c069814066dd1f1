import { createContext, useContext } from 'react';

import type { Formatters } from '@/modules/format/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** The formatters for the phone's locale and the user's speed units. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null) throw new Error('FormattersContext has no provider');
  return formatters;
}
