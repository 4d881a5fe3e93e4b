import { setUpTests } from 'react-native-reanimated';

declare global {
  namespace jest {
    interface Matchers<R> {
      toHaveAnimatedStyle(style: object): R;
    }
  }
}

setUpTests();
