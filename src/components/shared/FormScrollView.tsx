import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

import { space } from '../../theme/theme';

const ROOM_FOR_ERROR = space.xxl;

/** Brings the focused field back into view once the keyboard has shortened it, as iOS does not. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const inView = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const reveal = (_left: number, top: number, _width: number, height: number): void => {
      const y = Math.min(top, top + height + ROOM_FOR_ERROR - inView.current.height);
      if (y > inView.current.top) scroller.current?.scrollTo({ y });
    };
    // Measuring gives no answer for a field that is outside this view.
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal),
    );
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      tabIndex={0}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
    />
  );
}
