import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';

const ACTION_WIDTH = 92;

type SwipeToDeleteProps = {
  /** The list recycles rows, and a row that gets another item must start closed. */
  itemKey: string;
  isEnabled: boolean;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
};

export function SwipeToDelete({
  itemKey,
  isEnabled,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors, tones } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemKey]);

  useEffect(() => {
    if (!isOpen) swipeableRef.current?.close();
  }, [isOpen]);

  function renderAction(): ReactElement {
    return (
      <View style={[styles.action, { backgroundColor: tones.poor.text }]}>
        {isOpen && (
          <Touchable onPress={onDelete} style={styles.button}>
            <Trash2 size={20} color={colors.onAccent} />
            <Text variant="label" style={{ color: colors.onAccent }}>
              Delete
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH },
  button: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'center' },
});
