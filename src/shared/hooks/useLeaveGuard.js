import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

/** While `isGuarded`, leaving by any means waits for `mayLeave()` to resolve true. */
export function useLeaveGuard(isGuarded, mayLeave) {
  const navigation = useNavigation();
  const latestAttempt = useRef(null);
  usePreventRemove(isGuarded, async ({data}) => {
    // Back may be pressed again meanwhile, and must still go back only once.
    latestAttempt.current = data;
    if (
      (await mayLeave()) &&
      latestAttempt.current === data &&
      navigation.isFocused()
    ) {
      navigation.dispatch(data.action);
    }
  });
}
