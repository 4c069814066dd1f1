import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Dialog } from './dialog';
import { Sheet } from './sheet';

type Routes = { First: undefined; Second: undefined };
const Stack = createNativeStackNavigator<Routes>();

function navigateAwayFrom(overlay: ReactElement) {
  const navigationRef = createNavigationContainerRef<Routes>();
  render(
    <BottomSheetModalProvider>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="First">{() => overlay}</Stack.Screen>
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </BottomSheetModalProvider>,
  );
  act(() => navigationRef.navigate('Second'));
}

describe('when another screen takes over', () => {
  it('a dialog is cancelled', () => {
    const onCancel = jest.fn();
    navigateAwayFrom(
      <Dialog title="Delete?" confirmLabel="Delete" onConfirm={jest.fn()} onCancel={onCancel} />,
    );
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('a sheet closes', () => {
    const onClose = jest.fn();
    navigateAwayFrom(
      <Sheet title="Menu" onClose={onClose}>
        {null}
      </Sheet>,
    );
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
