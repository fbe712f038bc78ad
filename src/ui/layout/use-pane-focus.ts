export interface PaneFocus {
  focusPane: () => void;
  /** For the view of the pane. */
  paneProps: object;
}

const PANE_FOCUS: PaneFocus = { focusPane: () => {}, paneProps: {} };

/** A tablet moves keyboard focus between panes itself. */
export function usePaneFocus(): PaneFocus {
  return PANE_FOCUS;
}
