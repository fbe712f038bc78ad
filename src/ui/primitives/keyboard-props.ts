/** Phones activate a focused control themselves. */
export function getKeyboardProps(): object {
  return {};
}
