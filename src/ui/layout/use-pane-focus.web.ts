import { useCallback, useRef, type KeyboardEvent } from 'react';
import type { PaneFocus } from './use-pane-focus';

/** Moves keyboard focus into a pane. Escape, or Shift+Tab from its start, returns it to where it was. */
export function usePaneFocus(): PaneFocus {
  const paneRef = useRef<HTMLElement>(null);
  const originRef = useRef<HTMLElement>(null);

  const focusPane = useCallback(() => {
    originRef.current = document.activeElement as HTMLElement | null;
    paneRef.current?.focus();
  }, []);

  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, shiftKey, target, currentTarget: pane } = event;
    // React also passes on the events of a sheet that the pane opened, which is outside it in the DOM.
    const isEscape = key === 'Escape' && pane.contains(target as Node);
    const isTabbingOut = key === 'Tab' && shiftKey && target === pane;
    if (!(isEscape || isTabbingOut) || !originRef.current?.isConnected) return;
    event.preventDefault();
    originRef.current.focus();
  }

  return { focusPane, paneProps: { ref: paneRef, tabIndex: -1, onKeyDown: handleKeyDown } };
}
