import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppContext, type NativeViews } from '@/hooks/app-context';
import { createStores } from '@/modules/app/stores';
import { createFormatters } from '@/modules/format/formatters';
import { FAKE_NATIVE_VIEWS } from '@dev/stand-ins/fake-native-views';
import { createFakeServices } from '@dev/stand-ins/fake-services';

/** Renders one component on fake services, without navigation. */
export function renderComponent(element: ReactElement, nativeViews: Partial<NativeViews> = {}) {
  const services = createFakeServices();
  const contextValue = {
    services,
    stores: createStores(services),
    nativeViews: { ...FAKE_NATIVE_VIEWS, ...nativeViews },
    formatters: createFormatters(services.locale, 'mbit'),
  };
  return render(element, {
    wrapper: ({ children }) => <AppContext value={contextValue}>{children}</AppContext>,
  });
}
