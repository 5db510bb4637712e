import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** While `isGuarded`, leaving by any means waits for `mayLeave()` to resolve true. */
export function useLeaveGuard(isGuarded, mayLeave) {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, async ({data}) => {
    if (await mayLeave()) {
      navigation.dispatch(data.action);
    }
  });
}
