// React Native reports no keys outside a text field, so only a browser has shortcuts.
export type Shortcut = 'find' | 'add' | 'main' | 'save' | 'close';

/** Each shortcut's keys, as this computer labels them. */
export const SHORTCUT_KEYS = null as Record<Shortcut | 'step', string> | null;

/** Props for a search field and for a list's rows, which the arrow keys step through. */
export const STEPPED = {};

/** The last handler that was added is asked first, and says whether it acted. The function returned removes it. */
export function onShortcut(_shortcut: Shortcut, _handler: () => boolean): () => void {
  return () => {};
}

/** Notes where the keyboard's focus is. The function returned puts it back, if nothing has taken it since. */
export function rememberFocus(): () => void {
  return () => {};
}
