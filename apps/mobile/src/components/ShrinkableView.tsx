import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type DimensionValue } from 'react-native';

interface ShrinkableViewProps {
  maxHeight?: DimensionValue;
  children: ReactNode;
}

/** For a card beside a list: it has its content's height, and scrolls when that does not fit. */
export function ShrinkableView({ maxHeight = '60%', children }: ShrinkableViewProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.view, { maxHeight }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 0 },
});
