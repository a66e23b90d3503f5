import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { RowList } from './RowList';

jest.useFakeTimers();

const layoutHandlersByIndex: ViewProps['onLayout'][] = [];

function Cell({ index, ...props }: ViewProps & { index: number }): ReactElement {
  layoutHandlersByIndex[index] = props.onLayout;
  return <View {...props} />;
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
  screen.rerender(<List rows={['first']} />);
  const event = { nativeEvent: { layout: { width: 320, height: 68 } } } as LayoutChangeEvent;

  expect(layoutHandlersByIndex).toHaveLength(2);
  expect(() => layoutHandlersByIndex[1]?.(event)).not.toThrow();
});
