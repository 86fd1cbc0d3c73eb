// What React Native and its screens do differently on a phone, each as their native source has it.
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Keyboard, processColor, StyleSheet, TextInput } from 'react-native';
import { HANJA_FONT } from '@/lib/tokens';
import { labelled, see, signInAndAddClient, tap, type } from './app';

beforeEach(signInAndAddClient);

test('every Hanja has a line as tall as its font’s, below which iOS does not centre it', async () => {
  const styles = screen.UNSAFE_root.findAll(({ type }) => type === 'Text')
    .map(({ props }) => StyleSheet.flatten(props.style))
    .filter((style) => style?.fontFamily === HANJA_FONT);
  expect(styles.length).toBeGreaterThan(8);
  // The ascent and descent in assets/hanja.ttf, of 1,000 units to the em.
  expect(styles.filter(({ lineHeight, fontSize }) => !(lineHeight >= (fontSize * (1151 + 286)) / 1000))).toEqual([]);
});

test('the keyboard goes with its screen, an editor is not swiped away, and a found note has no ink', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('New session');
  await type('Note', '포장이사 견적');
  const native = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  expect(native.at(-1).props.fullScreenSwipeEnabled).toBe('false');
  dismiss.mockClear();
  await tap('Save');
  await see('New session');
  expect(dismiss).toHaveBeenCalled();

  await act(async () => router.back());
  const { focus } = TextInput.prototype;
  await tap('Search', 'tab');
  expect((await labelled('Search')).props.autoFocus).toBe(true);
  dismiss.mockClear();
  await tap('Clients', 'tab');
  expect(dismiss).toHaveBeenCalled();
  focus.mockClear();
  await tap('Search', 'tab');
  await waitFor(() => expect(focus).toHaveBeenCalled());
  expect(dismiss.mock.invocationCallOrder.at(-1)).toBeLessThan(focus.mock.invocationCallOrder[0]);

  await type('Search', '이사');
  await tap(/포장이사 견적/);
  // Android reads 0 as no colour, and draws black.
  const ink = processColor(StyleSheet.flatten((await labelled('Note')).props.style).color);
  expect([ink >>> 24, ink === 0]).toEqual([0, false]);
});
