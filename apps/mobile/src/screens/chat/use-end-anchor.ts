import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 8;

interface EndAnchor {
  /** True while the end is more than one screen away. */
  isFarFromEnd: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For a change of either the content's size or the list's. */
  handleResize: () => void;
}

/**
 * Keeps a list at its end until the user scrolls back. FlashList's own anchoring ignores a row that
 * grows within 100 ms of a scroll, as a live location does when the chat opens.
 */
export function useEndAnchor(scrollToEnd: () => void): EndAnchor {
  const anchorRef = useRef({ isAnchored: true, offset: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  return {
    isFarFromEnd,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const anchor = anchorRef.current;
      const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceFromEnd <= END_TOLERANCE) anchor.isAnchored = true;
      else if (contentOffset.y < anchor.offset) anchor.isAnchored = false;
      anchor.offset = contentOffset.y;
      setIsFarFromEnd(!anchor.isAnchored && distanceFromEnd > layoutMeasurement.height);
    },
    handleResize() {
      if (anchorRef.current.isAnchored) scrollToEnd();
    },
  };
}
