import { fireEventAsync, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { labelled, signInAndAddClient, tap, type } from './app';

test('months go in at the caret that the phone reported, in a new input, and are taken back', async () => {
  const { setSelection } = TextInput.prototype;
  const given = async () => (await labelled('Note')).props.defaultValue;
  await signInAndAddClient();
  await tap('New session');
  await type('Note', '앞뒤');
  await fireEventAsync(await labelled('Note'), 'selectionChange', { nativeEvent: { selection: { start: 0, end: 1 } } });
  await tap('Insert twelve months');
  const text = await given();
  expect(text).toMatch(/^앞\nFeb .*: (\n.*: ){11}\n뒤$/);
  const endOfFebruary = text.indexOf('\nMar');
  expect(setSelection).toHaveBeenLastCalledWith(endOfFebruary, endOfFebruary);
  await tap('Undo insert');
  expect(await given()).toBe('앞뒤');
  expect(setSelection).toHaveBeenLastCalledWith(1, 1);
});

test('on a small phone the chart gives way to the keyboard, but not while an event is typed in its drawer', async () => {
  await signInAndAddClient();
  await tap('New session');
  await tap('Add event');
  const field = /^What happened in/;
  await labelled(field);
  // The screen under the drawer makes room for the keyboard too.
  const layout = { x: 0, y: 0, width: 320, height: 220 };
  await fireEventAsync(screen.getByTestId('chart-strip'), 'layout', { nativeEvent: { layout } });
  expect(screen.queryByLabelText(field)).not.toBeNull();
  await tap('Close');
  expect(screen.queryByTestId('chart-strip')).toBeNull();
});
