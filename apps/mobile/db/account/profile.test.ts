import { openTestDatabase, PRACTITIONER } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { acceptProfile, getProfile, saveProfile } from './profile';
import { readState } from '../connection/state';

afterEach(eraseAllDatabases);

const school = { correction: 'flat30', ratHour: 'sameDay', startingAge: 'exact' };

test('a profile stored without the contact line and the default school opens', async () => {
  const { contactLine, defaultSchool, ...practitioner } = { ...PRACTITIONER, displayName: '청운' };
  const db = await openTestDatabase({ practitioner });
  expect(await getProfile(db)).toEqual({ ...practitioner, contactLine: '', defaultSchool: null });
});

test('values of a newer release read as defaults, and are not sent back', async () => {
  const newer = { sortPref: 'age', plan: 'studio', defaultSchool: { ...school, correction: 'lunar' }, motto: '' };
  const db = await openTestDatabase({ practitioner: { ...PRACTITIONER, ...newer } });
  expect(await getProfile(db)).toMatchObject({ sortPref: 'name', plan: 'pro', defaultSchool: null });
  await saveProfile(db, { contactLine: ' 010-1234-5678\n종로구 ' });
  expect((await readState(db)).profilePatch).toEqual({ contactLine: '010-1234-5678 종로구' });
});

test('choosing the same school again queues nothing', async () => {
  const db = await openTestDatabase({ practitioner: { ...PRACTITIONER, defaultSchool: school } });
  await saveProfile(db, { defaultSchool: { ...school } });
  expect((await readState(db)).profilePatch).toBeUndefined();
});

test('a lapse is sent with its end, and does not hide a later purchase made elsewhere', async () => {
  const [january, june] = ['2027-01-31T00:00:00.000Z', '2027-06-30T00:00:00.000Z'];
  const db = await openTestDatabase({ practitioner: { ...PRACTITIONER, plan: 'pro', planExpiresAt: january } });
  await saveProfile(db, { plan: 'free', planExpiresAt: january });
  expect((await readState(db)).profilePatch).toEqual({ plan: 'free', planExpiresAt: january });
  await acceptProfile(db, { ...PRACTITIONER, plan: 'pro', planExpiresAt: june }, {});
  expect(await getProfile(db)).toMatchObject({ plan: 'pro', planExpiresAt: june });
});
