jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  // The library's mock never reports a dismissal.
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { ...libraryMock, BottomSheetModal };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));
