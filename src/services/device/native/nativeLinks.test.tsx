import * as Linking from 'expo-linking';
import { nativeLinks } from './nativeLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));

const library = jest.mocked(Linking);

beforeEach(() => {
  library.openURL.mockRejectedValue(new Error('Unable to open URL'));
  library.canOpenURL.mockResolvedValue(true);
});

test('resolves when the user cancels the call prompt', async () => {
  await expect(nativeLinks.openUrl('tel:0302594000')).resolves.toBeUndefined();
});

test('rejects when the device cannot make calls', async () => {
  library.canOpenURL.mockResolvedValue(false);

  await expect(nativeLinks.openUrl('tel:0302594000')).rejects.toThrow('Unable to open URL');
});

test('rejects when no mail app opens', async () => {
  await expect(nativeLinks.openUrl('mailto:dana@acme.example')).rejects.toThrow('Unable to open');
});
