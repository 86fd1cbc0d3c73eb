import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/**
 * While `guarded`, every way back (the header, the iOS swipe, Android's button) goes to `onAttempt` first, which calls
 * `proceed` to let it through. The function returned navigates past the guard.
 */
export function useLeaveGuard(guarded: boolean, onAttempt: (proceed: () => void) => void) {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(guarded, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (released.current) proceed();
    else onAttempt(proceed);
  });
  return (navigate: () => void) => {
    if (released.current) return;
    released.current = true;
    navigate();
  };
}
