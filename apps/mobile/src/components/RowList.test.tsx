import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { RowList } from './RowList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 320, height: 68 } } } as LayoutChangeEvent;

jest.useFakeTimers();

function Cell({ index, ...props }: ViewProps & { index: number }): ReactElement {
  return <View testID={`cell-${index}`} {...props} />;
}

function List({ rows }: { rows: string[] }): ReactElement {
  return (
    <RowList
      data={rows}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={Cell}
      emptyState={<View />}
    />
  );
}

// This fails without our patch of FlashList.
it('ignores a layout event that arrives after its row was removed', () => {
  render(<List rows={['first', 'second']} />);
  const { onLayout } = screen.getByTestId('cell-1').props as Required<ViewProps>;

  screen.rerender(<List rows={['first']} />);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
