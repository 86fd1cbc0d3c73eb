import { pillarHanja } from '@saju/engine';
import { disassemble, assemble } from 'es-hangul';
import fc from 'fast-check';
import { blankEntry, changedFields, entryOf, fieldsOf, readEntry } from '@/lib/forms/client-form';
import { isMessage, markedRanges } from '@/lib/forms/client-form-message';
import { wordsIn } from '@/lib/i18n';
import { createChartForm } from '@/store/chart-form/form-control';

const t = wordsIn('en');
const TODAY = '2027-01-06';
const BIRTH = {
  ...{ calendarInput: 'solar', solarBirthDate: '1987-07-15', birthTime: '10:00', namedHour: null, repeatedHour: null },
  ...{ placeId: 'seoul', longitude: 126.978, timeZone: 'Asia/Seoul' },
};
const CLIENT = { ...BIRTH, name: '성춘향', gender: 'F', memo: '소개', phone: '', school: null, termChoice: null };

/** What a field holds after each key of `text`, with Hangul composed as a keyboard does. */
function keyed(before, text) {
  const states = [];
  for (const run of text.match(/[가-힣]+|./g) ?? []) {
    const keys = [...disassemble(run)];
    states.push(...keys.map((_, n) => before + assemble(keys.slice(0, n + 1))), (before += run));
  }
  return states;
}

function open(start, stored?) {
  const form = createChartForm(start);
  form.formControl.subscribe({ formState: { values: true }, callback() {} });
  const setting = { t, now: Date.parse(TODAY), defaultSchool: null, stored };
  const read = (more?) => readEntry(form.formControl.getValues().people[0], { ...setting, ...more });
  const set = (name, text) => form.type(name, text);
  return {
    read,
    set,
    type: (name, text) => ['', ...keyed('', text)].forEach((state) => set(name, state)),
    tap: (changes) => form.change(changes),
    paste: (text) => form.paste(t, text, TODAY, () => blankEntry('new', 'seoul')),
    values: form.formControl.getValues,
    problems: () => Object.keys(read().problems).filter((name) => read().problems[name]),
    changed: () => changedFields(readEntry(start, setting), read()),
  };
}

const adding = () => open(blankEntry('new', 'seoul'));
function editing(fields = {}) {
  const start = entryOf(t, { ...CLIENT, ...fields });
  return open(start, start);
}

describe('the keys that led to a text do not matter', () => {
  const TEXTS = {
    date: [
      ...['1987-07-15', '87-07-15', '15-Jul-1987', '1987.7.15-', '870715', '+870715', '79년 양띠 3월 5일', '윤가람'],
      ...['음력 87년 6월 20일', '1987년 윤6월 10일', '1987년 7월 15일(음)', '양 198707151000', '870715 오후 3시경'],
      ...['1987. 6. 10 평달 모름', '1987-07-15 자시', '음 1980.5.5 (양 6.17)'],
    ],
    time: ['10:00', '오후 2시 반', '인시', '자시', '모름', '1430'],
    longitude: ['126.98', '-74', '74.0W', '서경 74도 30분'],
    nextTag: ['소개, 단골', '#전화#C'],
  };
  const edits = (texts) =>
    fc.array(
      fc.record({
        kind: fc.constantFrom('keys', 'backspaces', 'paste', 'cut'),
        text: fc.constantFrom(...texts),
        count: fc.nat(20),
      }),
      { maxLength: 5 },
    );
  const backspaced = (text, count) => [...text].slice(0, count).map((_, n) => text.slice(0, -n - 1));
  const statesOf = (now, { kind, text, count }) =>
    ({
      keys: keyed(now, text.slice(0, count)),
      backspaces: backspaced(now, count),
      paste: [now.slice(0, count) + text + now.slice(count)],
      cut: [now.slice(0, count) + now.slice(count + 1)],
    })[kind];
  const switches = fc.record({ calendar: fc.constantFrom('solar', 'lunar'), leap: fc.boolean() });

  test.each(Object.entries(TEXTS))('%s', (name, texts) => {
    const property = (opened, tapped, detours, final) => {
      const [typed, pasted] = [opened(), opened()];
      for (const form of [typed, pasted]) form.tap(tapped);
      let now = typed.read().values[name];
      const pass = (states) => states.forEach((state) => typed.set(name, (now = state)));
      for (const edit of detours) pass(statesOf(now, edit));
      while (!final.startsWith(now)) pass(backspaced(now, 1));
      pass([...keyed(now, final.slice(now.length)), final]);
      pasted.set(name, final);
      expect(typed.read()).toEqual(pasted.read());
    };
    const inputs = [fc.constantFrom(adding, editing), switches, edits(texts), fc.constantFrom(...texts)];
    fc.assert(fc.property(...inputs, property), { seed: 19870715, numRuns: name === 'date' ? 300 : 50 });
  });
});

test('a leap month that was given up for Solar does not come back with a typed 음', () => {
  const form = adding();
  form.tap({ calendar: 'lunar', leap: true });
  form.tap({ calendar: 'solar' });
  form.type('date', '음 870610');
  expect(form.read().birth.preview.fields.solarBirthDate).toBe('1987-07-05');
});

test.each([
  ['solar', '1987-07-15', '1987-07-15'],
  ['solar', '87-07-15', '1987-07-15'],
  ['solar', '15-Jul-1987', '1987-07-15'],
  ['solar', '윤가람 1987', undefined],
  ['lunar', '79년 양띠', undefined],
  ['lunar', '1987-06-20', '1987-07-15'],
])('with %s chosen, no key of %s flips a switch', (calendar, text, solarBirthDate) => {
  const form = adding();
  form.tap({ calendar });
  for (const state of keyed('', text)) {
    form.set('date', state);
    expect({ state, ...form.read().values }).toMatchObject({ state, calendar, leap: false });
  }
  expect(form.read().birth.preview?.fields.solarBirthDate).toBe(solarBirthDate);
});

test('a word in front holds while the date after it is half typed', () => {
  const form = adding();
  for (const state of keyed('음력', ' 1987-06-20')) {
    form.set('date', state);
    expect(form.read().values.calendar).toBe('lunar');
  }
});

test('a leap month and a time go with the text that said them', () => {
  const form = editing();
  form.type('date', '1987년 윤6월 10일 9시');
  expect(fieldsOf(form.read())).toMatchObject({
    calendarInput: 'lunar',
    solarBirthDate: '1987-08-04',
    birthTime: '09:00',
  });
  form.type('date', '1987-06-10');
  expect(fieldsOf(form.read())).toMatchObject({
    calendarInput: 'solar',
    solarBirthDate: '1987-06-10',
    birthTime: '10:00',
  });
});

test('the time stays at every key of a calendar word after the date', () => {
  const form = editing();
  for (const state of keyed('', '1987년 7월 15일(음)')) {
    form.set('date', state);
    expect(form.read().values.time).toBe('10:00');
  }
  expect(form.changed()).toMatchObject({ solarBirthDate: '1987-09-07', birthTime: '10:00' });
});

test('words after the date that are no time stand in the way', () => {
  const form = editing();
  form.type('date', '1987-07-15 언제');
  expect(form.problems()).toEqual(['date']);
});

test('a tapped switch or a typed time overrules the date’s words, and removes them', () => {
  const form = adding();
  form.type('date', '1987년 윤6월 10일 9시');
  form.set('time', '9시 5분');
  expect(fieldsOf(form.read())).toMatchObject({ solarBirthDate: '1987-08-04', birthTime: '09:05' });
  form.tap({ calendar: 'lunar', leap: false });
  expect(form.read().values).toMatchObject({ date: '1987년 6월 10일', calendar: 'lunar', leap: false });
  form.type('date', '양력 870715');
  form.tap({ calendar: 'lunar' });
  expect(form.read().values).toMatchObject({ date: '870715', calendar: 'lunar' });
});

test.each([
  ['음 1987.6.10 (양 8.4) 9시', '음 1987.6.10 (양 8.4)'],
  ['1987.6.10 9시 (윤달)', '음력 윤달 1987.6.10'],
])('%s shows its leap month, and keeps it when the time is retyped', (text, date) => {
  const form = adding();
  form.type('date', text);
  form.set('time', '10:00');
  expect(form.read().values).toMatchObject({ date, leap: true });
  expect(fieldsOf(form.read())).toMatchObject({ solarBirthDate: '1987-08-04', birthTime: '10:00' });
  form.tap({ calendar: 'lunar', leap: false });
  expect(fieldsOf(form.read())).toMatchObject({ solarBirthDate: '1987-07-05' });
});

test('a new client follows the default school until one is chosen', () => {
  const defaultSchool = { correction: 'flat30', ratHour: 'nextDay', startingAge: 'exact' };
  const form = adding();
  form.type('date', '1968-11-05 23:20');
  const hour = () => pillarHanja(form.read({ defaultSchool }).birth.preview.chart.pillars.hour);
  expect(hour()).toBe('乙亥');
  form.tap({ school: null });
  expect(hour()).toBe('丙子');
});

test('only what changed is saved, and a birth is saved whole', () => {
  const form = editing();
  form.type('date', '87.7.15');
  form.type('phone', '010');
  expect(form.changed()).toEqual({ phone: '010' });
  form.type('time', '1430');
  expect(form.changed()).toEqual({ ...BIRTH, birthTime: '14:30', phone: '010' });
});

test.each([
  ['in a zone that this release lacks', { placeId: 'atlantis', timeZone: 'Atlantic/Atlantis' }, 'place'],
  ['in what this clock takes for the future', { solarBirthDate: '2099-01-01' }, 'date'],
])('a birth %s stands in the way only once it is changed', (_case, fields, problem) => {
  const form = editing(fields);
  form.type('name', '향단');
  expect([form.problems(), form.changed()]).toEqual([[], { name: '향단' }]);
  form.type('time', '1430');
  expect(form.problems()).toEqual([problem]);
});

test('a settled side of a term is dropped with an exact time', () => {
  const termChoice = { side: 'after', solarBirthDate: '2024-02-04' };
  const form = editing({ solarBirthDate: '2024-02-04', birthTime: null, termChoice });
  form.type('time', '0900');
  expect(form.changed()).toMatchObject({ birthTime: '09:00', termChoice: null });
});

describe('a pasted message', () => {
  test.each([
    ['성춘향 여 양력 1987년 7월 15일 오전 10시 부산 출생', []],
    ['성춘향 여 1987년 7월 15일 오전 10시', ['calendar']],
    ['성춘향 여 양력 1987년 7월 15일', ['time']],
    ['성춘향 여 양력 1987년 7월 15일 시간 모름', []],
    ['성춘향 여 양력 1987년 7월 15일 자시', ['time']],
    ['성춘향 여 음 1980.5.5 (양 6.18) 오전 10시', ['date']],
    ['이름: 성춘향\n성별: 여\n생년월일: 양력 1987.7.15 오전 10시\n출생지: 아틀란티스', ['place']],
  ])('%j waits for %j', (text, problems) => {
    const form = adding();
    form.paste(text);
    expect(form.problems()).toEqual(problems);
  });

  test('keeps nothing of the message before it, and no resident number', () => {
    const form = adding();
    form.paste('성춘향 여 음력 1987년 6월 20일 10시 부산 010-0000-1234');
    form.paste('양력 900505-1234567');
    expect(form.read().values).toMatchObject({ name: '', gender: 'M', time: '', placeId: 'seoul', phone: '' });
    expect(JSON.stringify(form.values())).not.toContain('234567');
  });

  test('changes nothing if it has no birth, or is too long', () => {
    const form = adding();
    expect([form.paste('내일 3시에 뵐게요'), form.paste('870715 '.repeat(1000))]).toEqual(['noBirth', 'tooLong']);
    expect(form.values().message).toBeNull();
  });

  test('is marked once where its fields overlap', () => {
    const spans = { date: { start: 4, end: 18 }, calendar: { start: 8, end: 10 }, name: { start: 0, end: 3 } };
    expect(markedRanges({ spans, problems: [] })).toEqual([spans.name, spans.date]);
  });

  test.each([
    ['date', '음력 87년 6월 20일 오후 3시경', false],
    ['date', '1987-02-30 10:00', false],
    ['date', '15 July 1987 2:30 PM', false],
    ['date', '윤가람 여 1987-07-15 10:00', true],
    ['date', '87년 7월 15일에 태어났어요', true],
    ['date', '870715-2345678', true],
    ['name', 'Alexander Hamilton', false],
    ['name', '성춘향 870715', true],
    ['phone', '성춘향 870715', false],
  ])('in %s, is %j one? %s', (field, text, expected) => expect(isMessage(field, text, TODAY)).toBe(expected));
});
