import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import { FormattersContext } from '@/components/formatters-context';
import { type NativeViews, NativeViewsContext } from '@/components/native-views-context';
import { useTheme } from '@/components/theme';
import { ToastHost } from '@/components/toast-host';
import { AppContext, type AppDependencies, useServices, useStores } from '@/hooks/app-context';
import { useSetting } from '@/hooks/use-setting';
import { launchApp } from '@/modules/app/launch';
import { createFormatters } from '@/modules/format/formatters';

import { RootNavigator } from './root-navigator';

function createQueryClient(): QueryClient {
  // Queries read the disk and the LAN too, so they must not wait for internet access.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function AppContent(): ReactElement | null {
  const services = useServices();
  const stores = useStores();
  const [units] = useSetting('units');
  const formatters = useMemo(() => createFormatters(services.locale, units), [services, units]);
  const { isSuccess: isLaunched } = useQuery({
    queryKey: ['launch'],
    queryFn: () =>
      Promise.all([
        launchApp(services, stores),
        loadFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      ]),
    staleTime: Infinity,
    gcTime: Infinity,
    throwOnError: true,
  });
  if (!isLaunched) return null;

  return (
    <FormattersContext value={formatters}>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
      <ToastHost />
    </FormattersContext>
  );
}

type AppProps = AppDependencies & { nativeViews: NativeViews };

export function App(props: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { colors } = useTheme();

  function clearFailedQueries(): void {
    queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={props}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary onRetry={clearFailedQueries}>
                <NativeViewsContext value={props.nativeViews}>
                  <AppContent />
                </NativeViewsContext>
              </ErrorBoundary>
            </QueryClientProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
