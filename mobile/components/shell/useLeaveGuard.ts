import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** While `isActive`, the header button, iOS's swipe and Android's back button close the screen only if `canLeave` agrees. */
export function useLeaveGuard(isActive: boolean, canLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    if (await canLeave()) navigation.dispatch(data.action);
  });
}
