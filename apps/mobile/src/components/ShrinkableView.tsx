import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** For a card beside a list: it has its content's height, and scrolls when that does not fit. */
export function ShrinkableView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.view}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 0, maxHeight: '60%' },
});
