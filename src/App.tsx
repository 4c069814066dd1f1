import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { ThemeProvider } from '@/components/ui/theme-provider';
import { ToastHost } from '@/components/ui/toast-host';
import { AppContext, type AppDependencies } from '@/hooks/app-context';
import { launchApp } from '@/modules/app/stores';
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

function PlatformProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <SafeAreaProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        tone="fair"
        title="Something went wrong"
        message="Wayping couldn’t show this screen. Your saved tests are still on this phone."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

function AppContent({ services, stores, nativeViews }: AppDependencies): ReactElement | null {
  const units = useStore(stores.settingsStore, (state) => state.settings.units);
  const contextValue = useMemo(
    () => ({ services, stores, nativeViews, formatters: createFormatters(services.locale, units) }),
    [services, stores, nativeViews, units],
  );
  const { isSuccess: isLaunched } = useQuery({
    queryKey: ['launch'],
    queryFn: () =>
      Promise.all([
        launchApp(services, stores),
        loadFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      ]).finally(services.splashScreen.hideSplashScreen),
    staleTime: Infinity,
    gcTime: Infinity,
    throwOnError: true,
  });
  if (!isLaunched) return null;

  return (
    <AppContext value={contextValue}>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
      <ToastHost />
    </AppContext>
  );
}

export function App(props: AppDependencies): ReactElement {
  const [queryClient] = useState(createQueryClient);

  function clearFailedQueries(): void {
    queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
  }

  return (
    <PlatformProviders>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary
          FallbackComponent={ErrorScreen}
          onError={(error) => props.services.logger.logError('Rendering the app failed', error)}
          onReset={clearFailedQueries}
        >
          <AppContent {...props} />
        </ErrorBoundary>
      </QueryClientProvider>
    </PlatformProviders>
  );
}
