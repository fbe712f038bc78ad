import type { KeyboardEvent } from 'react';

const ROLES_ACTIVATED_BY_SPACE = ['radio', 'checkbox', 'switch', 'tab'];
const STEP_BY_ARROW_KEY: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function focusSibling(control: HTMLElement, step: number): void {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const siblings = [...(group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? [])];
  siblings.at((siblings.indexOf(control) + step) % siblings.length)?.focus();
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  const step = STEP_BY_ARROW_KEY[event.key];
  if (event.key === ' ' && ROLES_ACTIVATED_BY_SPACE.includes(control.role ?? '')) {
    event.preventDefault();
    control.click();
  } else if (step && (control.role === 'radio' || control.role === 'tab')) {
    event.preventDefault();
    focusSibling(control, step);
  }
}

/** react-native-web handles Enter on every control, but Space on buttons alone, and no arrow keys. */
export function getKeyboardProps(): object {
  return { onKeyDown: handleKeyDown };
}
