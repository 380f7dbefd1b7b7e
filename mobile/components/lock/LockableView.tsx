import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** While `isLocked`, hides `children` from sight, touch and screen readers, and keeps them mounted. */
export function LockableView({ isLocked, children }: { isLocked: boolean; children: ReactNode }): ReactElement {
  return (
    // View flattening would otherwise move the native screens to another parent on each change.
    <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
