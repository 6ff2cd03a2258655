import { MINUTE } from '@freelancer-client-work/rules';
import { handOff } from '../services/files/handOff';
import { pickDocuments, pickImages } from '../services/files/pickers';
import { documentPicker, imagePicker, sharing } from './support/device';

beforeEach(() => {
  jest.useFakeTimers();
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['the gallery', () => pickImages(1), imagePicker.launchImageLibraryAsync],
  ['the file picker', () => pickDocuments(1), documentPicker.getDocumentAsync],
  ['the share sheet', () => handOff.share('file:///quote.pdf', {}), sharing.shareAsync],
])('%s', (_name, open, present) => {
  beforeEach(() => void present.mockResolvedValue({ canceled: true }));

  test('opens once for a double tap, and again after it has closed', async () => {
    await Promise.all([open(), open()]);
    expect(present).toHaveBeenCalledTimes(1);
    await open();
    expect(present).toHaveBeenCalledTimes(2);
  });

  test('opens again if the system never answered', async () => {
    present.mockReturnValueOnce(new Promise(() => {}));
    open();
    await jest.advanceTimersByTimeAsync(MINUTE);
    await open();
    expect(present).toHaveBeenCalledTimes(2);
  });
});
