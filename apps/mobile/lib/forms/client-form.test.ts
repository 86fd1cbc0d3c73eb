import { changedFields, entryOf } from '@/lib/forms/client-form';
import { wordsIn } from '@/lib/i18n';
import { createClientForm } from '@/store/chart-form/client-form-state';

const t = wordsIn('en');
const BIRTH = {
  ...{ calendarInput: 'solar', solarBirthDate: '1987-07-15', birthTime: '10:00', namedHour: null, repeatedHour: null },
  ...{ placeId: 'seoul', longitude: 126.978, timeZone: 'Asia/Seoul' },
};
const CLIENT = { ...BIRTH, name: '성춘향', gender: 'F', memo: '소개', phone: '', school: null, termChoice: null };

function editing(fields = {}) {
  const client = { ...CLIENT, ...fields };
  const form = createClientForm(t, entryOf(t, client), client);
  const state = form.store.getState;
  const problems = () => Object.keys(state().problems).filter((name) => state().problems[name]);
  return { form, state, problems, changed: () => changedFields(form.start, state()) };
}

test('only what changed is saved, and a birth is saved whole', () => {
  const { form, changed } = editing();
  form.type('date', '87.7.15');
  form.type('phone', '010');
  expect(changed()).toEqual({ phone: '010' });
  form.type('time', '1430');
  expect(changed()).toEqual({ ...BIRTH, birthTime: '14:30', phone: '010' });
});

test.each([
  ['in a zone that this release lacks', { placeId: 'atlantis', timeZone: 'Atlantic/Atlantis' }, 'place'],
  ['in what this clock takes for the future', { solarBirthDate: '2099-01-01' }, 'date'],
])('a birth %s stands in the way only once it is changed', (_case, fields, problem) => {
  const { form, problems, changed } = editing(fields);
  form.type('name', '향단');
  expect([problems(), changed()]).toEqual([[], { name: '향단' }]);
  form.type('time', '1430');
  expect(problems()).toEqual([problem]);
});

test('a settled side of a term is dropped with an exact time', () => {
  const termChoice = { side: 'after', solarBirthDate: '2024-02-04' };
  const { form, changed } = editing({ solarBirthDate: '2024-02-04', birthTime: null, termChoice });
  form.type('time', '0900');
  expect(changed()).toMatchObject({ birthTime: '09:00', termChoice: null });
});

test('a time and a leap month go again when they are deleted from the date', () => {
  const { form, state } = editing();
  form.type('date', '1987 윤6월 10일 9');
  expect(state().values).toMatchObject({ calendar: 'lunar', leap: true, time: '9' });
  form.type('date', '1987 6월 10일');
  expect(state().values).toMatchObject({ calendar: 'solar', leap: false, time: '10:00' });
});

test('a key outside the birth leaves the preview as it is', () => {
  const { form, state } = editing();
  form.type('name', '향');
  expect(state().birth.preview).toBe(form.start.birth.preview);
});
