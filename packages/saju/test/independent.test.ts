// The engine beside other libraries. None of them supplies the positions or rules that it is asked about here.
import { expect, test } from 'bun:test';
import {
  Body,
  HourAngle,
  Observer,
  SearchSunLongitude,
  SetDeltaTFunction,
  DeltaT_EspenakMeeus,
} from 'astronomy-engine';
import fc from 'fast-check';
import KoreanLunarCalendar from 'korean-lunar-calendar';
import * as manseryeok from 'manseryeok';
import { EarthBranch, HeavenStem } from 'tyme4ts';
import {
  branchTenGod,
  calculateChart,
  calendarMonth,
  hiddenStems,
  luckCycles,
  pillarHanja,
  PLACES,
  solarTerms,
  STEM_HANJA,
  TEN_GODS,
  tenGod,
  TWELVE_STAGES,
  twelveStage,
  verifyChart,
  voidBranches,
} from '../src';
import { mod, range } from '../src/numbers';
import { DAY_MS, exactBirths, forAll, hanja } from './support';

// Its own forecast of ΔT is for the Earth's turning, which civil time no longer follows: hold it at 69.184 s.
SetDeltaTFunction((days) => Math.min(DeltaT_EspenakMeeus(days), 69.184));

const { HEAVENLY_STEMS, EARTHLY_BRANCHES } = manseryeok;

test("every term is within a minute of astronomy-engine's, which is that library's accuracy", () => {
  const errors = range(1899, 2101)
    .flatMap(solarTerms)
    .map(({ index, instantUtc }) => {
      const found = SearchSunLongitude((285 + 15 * index) % 360, new Date(instantUtc - DAY_MS), 2);
      return Math.abs(found.date - instantUtc);
    });
  expect(Math.max(...errors)).toBeLessThan(60_000);
});

test("true solar time is the sun's hour angle in astronomy-engine, within two seconds", () => {
  forAll(exactBirths(), (born) => {
    const { instantUtc, sundialMs } = calculateChart(born);
    const hours = HourAngle(Body.Sun, new Date(instantUtc), new Observer(0, born.place.longitude, 0));
    expect(Math.abs(mod(sundialMs - hours * 3_600_000, DAY_MS) - DAY_MS / 2)).toBeLessThan(2000);
  });
});

test("every lunar date and day pillar to 2050 is KASI's, as korean-lunar-calendar carries them", () => {
  const kasi = new KoreanLunarCalendar();
  // Its conversion is slow. A month's first and last days fix all those between.
  const days = range(1900, 2050)
    .flatMap((year) => range(1, 12).flatMap((month) => calendarMonth(year, month)))
    .filter(({ lunar }) => lunar.day === 1 || lunar.day === 30);
  for (const { date, lunar, pillars } of days) {
    kasi.setSolarDate(...date.split('-').map(Number));
    const { year, month, day, intercalation } = kasi.getLunarCalendar();
    expect(lunar).toEqual({ year, month, day, leap: intercalation });
    expect(kasi.getChineseGapja().day).toStartWith(pillarHanja(pillars.day));
  }
  expect(days.length).toBeGreaterThan(2800);
});

test('Korean charts and luck agree with manseryeok, away from the minutes that it rounds', () => {
  const places = PLACES.filter((place) => place.country === 'KR');
  forAll(fc.tuple(exactBirths({ places }), fc.constantFrom('M', 'F')), ([born, gender]) => {
    const { nearTerm, nearHourBoundary } = verifyChart(born);
    fc.pre(!nearTerm && !nearHourBoundary);
    const [year, month, day, hour, minute] = `${born.date}-${born.time}`.split(/[-:]/).map(Number);
    const theirs = manseryeok.calculateFourPillars({
      ...{ year, month, day, hour, minute },
      trueSolarTime: { longitude: born.place.longitude },
      dayBoundary: 'jasi',
      gender: gender === 'M' ? 'male' : 'female',
    });
    const chart = calculateChart(born);
    const { direction, startingAge, cycles } = luckCycles(chart, gender);
    const { stem, branch } = cycles[0].pillar;
    expect(hanja(chart.pillars)).toBe(
      [theirs.yearHanja, theirs.monthHanja, theirs.dayHanja, theirs.hourHanja].join(' '),
    );
    expect(theirs.luckPillars).toMatchObject({ forward: direction === 'forward', startAge: startingAge });
    expect(theirs.luckPillars.pillars[0].korean).toBe(HEAVENLY_STEMS[stem] + EARTHLY_BRANCHES[branch]);
  });
});

test('ten gods and void branches agree with manseryeok', () => {
  const korean = (god) => '비견 겁재 식신 상관 편재 정재 편관 정관 편인 정인'.split(' ')[TEN_GODS.indexOf(god)];
  HEAVENLY_STEMS.forEach((dayName, day) => {
    HEAVENLY_STEMS.forEach((name, stem) => expect(korean(tenGod(day, stem))).toBe(manseryeok.getTenGod(dayName, name)));
    EARTHLY_BRANCHES.forEach((name, branch) => {
      expect(korean(branchTenGod(day, branch))).toBe(manseryeok.getBranchTenGod(dayName, name));
      if (day % 2 !== branch % 2) return;
      const voids = voidBranches({ stem: day, branch }).map((index) => EARTHLY_BRANCHES[index]);
      expect(voids).toEqual(manseryeok.getVoidBranches(dayName, name));
    });
  });
});

test('twelve stages agree with tyme4ts', () => {
  for (const stem of range(0, 9)) {
    for (const branch of range(0, 11)) {
      const theirs = HeavenStem.fromIndex(stem).getTerrain(EarthBranch.fromIndex(branch));
      expect(twelveStage(stem, branch)).toBe(TWELVE_STAGES[theirs.getIndex()]);
    }
  }
});

test('hidden stems agree with tyme4ts where the Korean and Chinese tables do', () => {
  for (const name of '丑寅辰巳未申戌') {
    const theirs = EarthBranch.fromName(name);
    const ours = hiddenStems(theirs.getIndex()).map(({ stem }) => STEM_HANJA[stem]);
    expect(ours.toSorted()).toEqual(
      theirs
        .getHideHeavenStems()
        .map((one) => one.getName())
        .sort(),
    );
  }
});
