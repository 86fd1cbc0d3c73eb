import { act, renderAsync, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Text } from 'react-native';
import { List } from '@/components/ui/List';

const listOf = (length) =>
  createElement(List, {
    items: Array.from({ length }, (_, index) => ({ id: `row ${index}` })),
    row: ({ id }) => createElement(Text, null, id),
  });

test("a row's layout that arrives after the list has shrunk is passed over", async () => {
  await renderAsync(listOf(5));
  let cell = await screen.findByText('row 4');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await screen.rerenderAsync(listOf(1));
  await act(async () => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }));
  expect(screen.getAllByText(/^row/)).toHaveLength(1);
});
