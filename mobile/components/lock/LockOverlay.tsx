import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Shows `children` above every screen and sheet, and confines touch, focus and the back button to them. */
export function LockOverlay({ children }: { children: ReactNode }): ReactElement {
  // iOS refuses to present a Modal while a share sheet or a picker is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      aria-label="Journal lock"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
