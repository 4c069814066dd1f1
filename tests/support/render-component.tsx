import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { FormattersContext } from '@/components/domain/formatters-context';
import { createFormatters } from '@/modules/format/formatters';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

const formatters = createFormatters(DEFAULT_LOCALE, 'mbit');

function FormattersProvider({ children }: { children: ReactNode }) {
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Renders one design-system component without the app around it. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: FormattersProvider });
}
