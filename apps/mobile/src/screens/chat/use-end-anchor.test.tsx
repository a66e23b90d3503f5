import { expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useEndAnchor } from './use-end-anchor';

const LIST_HEIGHT = 500;
const END_OFFSET = 2000;

/** Scrolls to each offset in turn, resizes the list, and returns the `scrollToEnd` spy. */
function resizeAfterScrolling(offsets: number[]): () => void {
  const scrollToEnd = jest.fn();
  const { result } = renderHook(() => useEndAnchor(scrollToEnd));
  for (const y of offsets) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: END_OFFSET + LIST_HEIGHT },
      layoutMeasurement: { height: LIST_HEIGHT },
    };
    act(() =>
      result.current.handleScroll({ nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>),
    );
  }
  result.current.handleResize();
  return scrollToEnd;
}

it('scrolls to the end when the first scroll stopped short of it', () => {
  expect(resizeAfterScrolling([END_OFFSET - 100])).toHaveBeenCalled();
});

it('keeps the position of a user who scrolled back', () => {
  expect(resizeAfterScrolling([END_OFFSET, END_OFFSET - 100])).not.toHaveBeenCalled();
});

it('anchors again when the user returns to the end', () => {
  expect(resizeAfterScrolling([END_OFFSET, 0, END_OFFSET])).toHaveBeenCalled();
});
