import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Leaves room for the hint or error below an input. */
const INPUT_MARGIN = 40;

/**
 * A `ScrollView` that keeps its focused input visible when the keyboard makes it shorter. Android's
 * own scroll view does so when it is resized, but that of iOS does not.
 */
export function InputScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback is skipped for an input outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          const y = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
          if (y > viewport.offset) scrollViewRef.current?.scrollTo({ y });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={event => (viewportRef.current.height = event.nativeEvent.layout.height)}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
