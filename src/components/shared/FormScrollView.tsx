import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

import { space } from '../../theme/theme';

const ROOM_FOR_ERROR = space.xxl;
// A failed save can add a notice to the footer, which shortens the viewport after the scroll starts.
const FOOTER_NOTICE_MARGIN = 80;

/** ScrollView's type declarations omit `getInnerViewRef`. */
type ScrollViewInstance = ScrollView & { getInnerViewRef: () => HostInstance | null };

/** Registers a field that shows an error, and returns the function that unregisters it. */
const RegisterInvalidFieldContext = createContext<((field: View) => () => void) | null>(null);

/** A ref for a field's view. The enclosing `FormScrollView` scrolls to it when `error` is set. */
export function useScrollToError(error: string | null | undefined): RefObject<View | null> {
  const registerInvalidField = use(RegisterInvalidFieldContext);
  const field = useRef<View>(null);
  useEffect(() => {
    if (!error || !field.current) return undefined;
    return registerInvalidField?.(field.current);
  }, [error, registerInvalidField]);
  return field;
}

export interface FormScrollViewHandle {
  scrollToFirstError: () => void;
}

interface Props extends ScrollViewProps {
  ref?: Ref<FormScrollViewHandle>;
}

/** Scrolls to the first invalid field, and to the focused field when the keyboard covers it. */
export function FormScrollView({ ref, children, ...props }: Props): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const invalidFields = useRef(new Set<View>());

  const scrollIntoView = useCallback((view: HostInstance | undefined, marginBottom: number) => {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    // `measureLayout` never calls back for a view outside `content`.
    view?.measureLayout(content, (_left, top, _width, height) => {
      const minOffset = top + height + marginBottom - viewport.current.height;
      const y = Math.min(top, Math.max(minOffset, viewport.current.top));
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y });
    });
  }, []);

  const scrollToFirstError = useCallback(() => {
    // Waits a frame for the error text to be laid out.
    requestAnimationFrame(() =>
      scrollIntoView([...invalidFields.current][0], FOOTER_NOTICE_MARGIN),
    );
  }, [scrollIntoView]);
  useImperativeHandle(ref, () => ({ scrollToFirstError }), [scrollToFirstError]);

  const registerInvalidField = useCallback(
    (field: View) => {
      invalidFields.current.add(field);
      scrollToFirstError();
      return () => void invalidFields.current.delete(field);
    },
    [scrollToFirstError],
  );

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput(), ROOM_FOR_ERROR),
    );
    return () => listener.remove();
  }, [scrollIntoView]);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
    >
      <RegisterInvalidFieldContext value={registerInvalidField}>
        {children}
      </RegisterInvalidFieldContext>
    </ScrollView>
  );
}
