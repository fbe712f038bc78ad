import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A browser drops the focus of a covered screen. This returns it to the button that opened the other screen. */
export function useFocusRestoration(): void {
  const focusedButton = useRef<HTMLElement | null>(null);
  useFocusEffect(
    useCallback(() => {
      focusedButton.current?.focus({ preventScroll: true });
      return () => {
        focusedButton.current = document.querySelector('button:focus');
      };
    }, []),
  );
}
