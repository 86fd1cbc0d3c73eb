import { afterAll, beforeAll, beforeEach, describe } from 'bun:test';
import { createFakeApi } from '@saju/records/fake';
import { START_MS } from '../support/samples';
import { serve } from '../support/servers';
import { cleanUp, newStore, STORES } from '../support/stores';
import { accountContract } from './account';
import { conflictContract } from './conflicts';
import { signInContract } from './sign-in';
import { syncContract } from './sync';

describe.each(['the fake', ...STORES])('%s', (target) => {
  let nowMs = START_MS;
  const now = () => nowMs;
  const api = { wait: (seconds) => (nowMs += seconds * 1000) };

  beforeAll(async () => {
    const holidays = [{ date: '2025-05-05', names: ['어린이날', '부처님 오신 날'] }];
    Object.assign(
      api,
      target === 'the fake' ? createFakeApi({ now, holidays }) : await serve(await newStore(target), now),
    );
  });
  // Each test starts with the hourly limits cleared.
  beforeEach(() => void api.wait(7200));
  afterAll(cleanUp);

  describe('sign-in', () => signInContract(api));
  describe('account', () => accountContract(api));
  describe('sync', () => syncContract(api));
  describe('conflicts', () => conflictContract(api));
});
