import { type Ref, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * FlashList's cell container. A layout event can arrive after its cell was removed or recycled, and
 * FlashList throws when that event's index is past the end of a list that has become shorter.
 */
export function ListCell({ index, onLayout, ...props }: ListCellProps) {
  const mountedIndexRef = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent) {
    if (mountedIndexRef.current === index) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
