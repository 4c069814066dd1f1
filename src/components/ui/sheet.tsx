import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { radii, spacing, useTheme } from './theme';
import { Touchable } from './touchable';
import { useCloseOnBlur } from './use-close-on-blur';

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** The library's own tap handler would let the double tap that opens a sheet close it again. */
function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const backgroundColor = useTheme().colors.backdrop;
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, { backgroundColor }]}
    >
      <Touchable aria-label="Dismiss" onPress={() => close()} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

/**
 * A bottom sheet that opens on mount; unmount it in `onClose`. Its children render at the app's
 * root, outside the screen's navigation context. Use a Dialog for text input.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  useCloseOnBlur(onClose);

  useEffect(() => {
    sheetRef.current?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      onDismiss={onClose}
      topInset={insets.top + spacing.small}
      backdropComponent={SheetBackdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={{ backgroundColor: colors.textSecondary }}
    >
      <BottomSheetScrollView>
        <View
          accessibilityViewIsModal
          style={[styles.content, { paddingBottom: insets.bottom + spacing.large }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={() => sheetRef.current?.dismiss()} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet },
  content: { gap: spacing.medium, paddingHorizontal: spacing.screen },
  header: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.small },
  title: { flex: 1 },
});
