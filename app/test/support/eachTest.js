import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { credentials } from '../../services/session/credentials';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so React's updates cannot all be wrapped in act().
beforeEach(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await credentials.forgetToken();
  await AsyncStorage.clear();
});
