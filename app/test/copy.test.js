import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';
import { copy } from '../utils/copy';
import { toast } from '../utils/toast';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

afterEach(() => jest.restoreAllMocks());

test.each(
  Platform.select({
    ios: [{ version: '26.0', toasts: 1 }],
    android: [
      { version: 32, toasts: 1 },
      { version: 33, toasts: 0 },
    ],
  }),
)('on version $version, Copy is confirmed once', async ({ version, toasts }) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const success = jest.spyOn(toast, 'success');
  await copy('See you at ten');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('See you at ten');
  expect(success).toHaveBeenCalledTimes(toasts);
});
