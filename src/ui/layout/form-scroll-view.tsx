import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for the field's label and a glimpse of what comes before it. */
const SPACE_ABOVE_FIELD = 64;

/** A modal's content belongs to the tree of the view that opened it, but is measured from the modal's own origin. */
function isInModal({ parentElement }: Pick<View, 'parentElement'>): boolean {
  return parentElement !== null && (parentElement.tagName === 'RN:ModalHostView' || isInModal(parentElement));
}

/** A scroll view that brings its focused field into view once the keyboard has opened. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !contentRef.current?.contains(field) || isInModal(field)) return;
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACE_ABOVE_FIELD) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
    />
  );
}
