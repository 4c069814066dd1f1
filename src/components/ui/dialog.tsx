import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow } from './button';
import { Text } from './text';
import { radii, spacing, useTheme } from './theme';
import { preventUnitWrapping } from './typography';
import { useCloseOnBlur } from './use-close-on-blur';

type DialogProps = {
  title: string;
  message?: string;
  /** Content between the message and the buttons, such as a text field. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** A modal confirmation dialog. It is visible while mounted. */
export function Dialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };
  useCloseOnBlur(onCancel);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.centeredContent, safeAreaStyle]}
        >
          <View
            aria-modal
            style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="secondary">{preventUnitWrapping(message)}</Text>}
            {children}
            <View style={styles.buttons}>
              <ButtonRow>
                <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'destructive' : 'primary'}
                  onPress={onConfirm}
                />
              </ButtonRow>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  centeredContent: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
  dialog: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    gap: spacing.medium,
    marginVertical: spacing.large,
    maxWidth: 400,
    padding: spacing.screen,
    width: '100%',
  },
  buttons: { marginTop: spacing.small },
});
