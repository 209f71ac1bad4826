import { Linking } from 'react-native';

import { createMailService } from './createMailService';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { contactAddress: 'help+app@example.com' } } }));

const DRAFT = { subject: 'Meguri', body: 'Version 1.0.0' };

beforeEach(() => {
  jest.spyOn(Linking, 'canOpenURL').mockReset().mockResolvedValue(true);
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
});

test('opens a draft to the configured address', async () => {
  expect(await createMailService().openDraft(DRAFT)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help%2Bapp@example.com?subject=Meguri&body=Version%201.0.0');
});

test('encodes reserved characters, Japanese text and line breaks', async () => {
  await createMailService().openDraft({ subject: 'Q&A #1?', body: '手帳\n1+1=2\r\n%' });

  const [, query] = Linking.openURL.mock.lastCall[0].split('?');
  expect(query).toBe('subject=Q%26A%20%231%3F&body=%E6%89%8B%E5%B8%B3%0D%0A1%2B1%3D2%0D%0A%25');
});

test('returns false without opening the URL when there is no mail app', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await createMailService().openDraft(DRAFT)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['canOpenURL', 'openURL'])('returns false when %s rejects', async (methodName) => {
  Linking[methodName].mockRejectedValue(new Error('Unable to open URL'));

  expect(await createMailService().openDraft(DRAFT)).toBe(false);
});
