import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the page after an asynchronous action, without a discard prompt.
 * It does nothing if the Home button or a lock has closed the page meanwhile.
 */
export function useClosePage(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  };
}
