import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './text';
import { radii, spacing, useTheme } from './theme';
import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  title?: string;
  /** Makes the whole card a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, title, onPress, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
      )}
      {children}
    </>
  );

  if (onPress === undefined) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, gap: spacing.medium, padding: spacing.large },
  list: { gap: 0, paddingVertical: 0 },
  divider: { height: 1 },
});
