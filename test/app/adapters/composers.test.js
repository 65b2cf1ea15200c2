import { composeAsync } from 'expo-mail-composer';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

import { composers } from '../../../src/adapters/composers.js';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

const SMS = { recipient: '(916) 555-0142', body: 'Hello' };
const MAIL = { recipient: 'a+b@example.com', subject: 'A & B', body: '/location#1,2' };

beforeEach(() => {
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: Share.sharedAction });
  for (const openApp of [composeAsync, sendSMSAsync, Linking.openURL]) {
    openApp.mockRejectedValue(new Error('No app'));
  }
});

test.each([
  ['sent', 'opened'],
  ['unknown', 'opened'],
  ['cancelled', 'cancelled'],
])('SMS result %s is reported as %s', async (result, outcome) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await composers.composeSms(SMS)).toBe(outcome);
});

test('an SMS is addressed to the digits of a typed number', async () => {
  await composers.composeSms(SMS);

  expect(sendSMSAsync).toHaveBeenLastCalledWith(['9165550142'], 'Hello');
});

test('without an SMS app the text goes to the share sheet', async () => {
  expect(await composers.composeSms(SMS)).toBe('opened');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Hello' });
});

test('without an SMS app or the share fallback, SMS is unavailable', async () => {
  expect(await composers.composeSms({ ...SMS, hasShareFallback: false })).toBe('unavailable');
});

test.each([
  ['sent', 'opened'],
  ['saved', 'cancelled'],
  ['cancelled', 'cancelled'],
])('mail status %s is reported as %s', async (status, outcome) => {
  composeAsync.mockResolvedValue({ status });

  expect(await composers.composeMail(MAIL)).toBe(outcome);
});

test('without a mail account an encoded mailto link opens', async () => {
  Linking.openURL.mockResolvedValue(true);

  await composers.composeMail(MAIL);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:a%2Bb@example.com?subject=A%20%26%20B&body=%2Flocation%231%2C2'
  );
  expect(Share.share).not.toHaveBeenCalled();
});

test('without any mail app the text goes to the share sheet', async () => {
  await composers.composeMail(MAIL);

  expect(Share.share).toHaveBeenCalledWith({ message: MAIL.body });
});

test('a dismissed share sheet is cancelled', async () => {
  Share.share.mockResolvedValue({ action: Share.dismissedAction });

  expect(await composers.shareText('Hello')).toBe('cancelled');
});
