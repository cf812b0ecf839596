import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { onReconnect } from '../connectivity';
import { askGoogle, googleClientId } from '../googleSignIn';
import { keepToken, readToken } from '../tokenVault';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this phone',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../../app.config').default },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

test('the token is kept for this phone only, and one that cannot be decrypted reads as none', async () => {
  await keepToken('secret');
  const [key, ...stored] = SecureStore.setItemAsync.mock.lastCall;
  expect(stored).toEqual(['secret', { keychainAccessible: 'this phone' }]);
  await keepToken(null);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(key);
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));
  expect(await readToken()).toBeNull();
});

test('a network gained or changed is reported once, and nothing is pinged', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const listener = jest.fn();
  onReconnect(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const counts = ['wifi', 'wifi', 'none', 'wifi', 'cellular'].map((type) => {
    report({ type, isConnected: type !== 'none' });
    return listener.mock.calls.length;
  });
  expect(counts).toEqual([0, 0, 0, 1, 2]);
});

test('phrases are counted without Intl.PluralRules, which Hermes lacks', () => {
  const plurals = jest.replaceProperty(global, 'Intl', {});
  jest.isolateModules(() => {
    const { translatorFor } = require('@/i18n/translate');
    const questions = (language, count) => translatorFor(language)('common.questions', { count });
    expect([questions('en', 1), questions('en', 2)]).toEqual(['1 question', '2 questions']);
    expect(questions('bn', 1)).toContain('১');
  });
  plurals.restore();
});

describe('Google sign-in', () => {
  const googleReplies = (reply) =>
    openAuthSessionAsync.mockImplementation(async (address, back) => {
      const state = new URL(address).searchParams.get('state');
      return { type: 'success', url: `${back}?${new URLSearchParams({ state, ...reply })}` };
    });
  beforeEach(() => {
    const body = { access_token: 'access', id_token: 'identity' };
    global.fetch = jest.fn(async () => ({
      ok: true,
      headers: new Map([['content-type', 'application/json']]),
      json: async () => body,
      text: async () => JSON.stringify(body),
    }));
  });

  test("returns to the app's own scheme and proves the code with PKCE", async () => {
    googleReplies({ code: 'granted' });
    expect(await askGoogle(googleClientId(['web', 'android', 'ios']))).toBe('identity');
    const asked = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
    const sent = new URLSearchParams(fetch.mock.lastCall[1].body);
    const proof = require('node:crypto').createHash('sha256').update(sent.get('code_verifier'));
    expect(asked.get('code_challenge')).toBe(proof.digest('base64url'));
    expect([asked.get('client_id'), sent.get('code')]).toEqual([Platform.OS, 'granted']);
    expect(asked.get('redirect_uri')).toBe('app.medha.candidate:/oauthredirect');
    expect(redirectSystemPath({ path: `${asked.get('redirect_uri')}?code=granted` })).toBeNull();
  });

  test('declining signs nobody in, and a reply to another request is refused', async () => {
    googleReplies({ error: 'access_denied' });
    expect(await askGoogle('id')).toBeNull();
    googleReplies({ code: 'granted', state: 'other' });
    await expect(askGoogle('id')).rejects.toMatchObject({ kind: 'unknown' });
    expect(fetch).not.toHaveBeenCalled();
  });
});
