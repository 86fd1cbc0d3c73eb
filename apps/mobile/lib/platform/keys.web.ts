import type { Shortcut } from './keys';

const [COMMAND, OPTION] = /Mac|iP/.test(navigator.userAgent) ? ['⌘', '⌥'] : ['Ctrl', 'Alt'];

export const SHORTCUT_KEYS = {
  find: `${COMMAND} K`,
  step: '↑ ↓ Enter',
  add: `${OPTION} A`,
  main: `${COMMAND} Enter`,
  save: `${COMMAND} S`,
  close: 'Esc',
};

export const STEPPED = { dataSet: { stepped: '' } };

/** By the key's place, since a Korean layout gives it another letter. */
function shortcutOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): Shortcut | undefined {
  const command = ctrlKey || metaKey;
  if (shiftKey || (command && altKey)) return;
  if (key === 'Escape') return 'close';
  if (altKey && code === 'KeyA') return 'add';
  if (command && code === 'KeyK') return 'find';
  if (command && code === 'KeyS') return 'save';
  if (command && key === 'Enter') return 'main';
}

let handlers: { shortcut: Shortcut; handler: () => boolean }[] = [];

export function onShortcut(shortcut: Shortcut, handler: () => boolean) {
  const added = { shortcut, handler };
  handlers = [added, ...handlers];
  return () => void (handlers = handlers.filter((each) => each !== added));
}

const handle = (pressed: Shortcut) => handlers.some(({ shortcut, handler }) => shortcut === pressed && handler());

/** Moves the focus to the row above or below. A list reuses its rows, so their order in the page says nothing. */
function step(from: HTMLElement, by: number): boolean {
  const fromRail = from.closest('[role=navigation]') !== null;
  const around = fromRail
    ? document.querySelector('[role=complementary]:not([aria-hidden=true] *)')
    : from.closest('[role=dialog], [role=main], [role=complementary]');
  const stops = [...(around?.querySelectorAll<HTMLElement>('input[data-stepped], [data-stepped] button') ?? [])];
  stops.sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top);
  const next = (fromRail || stops.includes(from)) && stops[stops.indexOf(from) + by];
  if (next) next.focus();
  return !!next;
}

function act(event: KeyboardEvent, inDialog: boolean): boolean {
  const pressed = shortcutOf(event);
  // A screen with no other main action is saved by those keys too.
  if (pressed) return !inDialog && (event.repeat || handle(pressed) || (pressed === 'main' && handle('save')));
  const { key, target } = event;
  if (!(target instanceof HTMLElement)) return false;
  if (key === 'ArrowUp') return step(target, -1);
  if (key === 'ArrowDown') return step(target, 1);
  // With no row to go to, Enter would take the focus from the field.
  if (key === 'Enter' && target.matches('input[data-stepped]')) return step(target, 1) || true;
  // React Native for Web gives Space to buttons alone.
  if (key !== ' ' || !target.matches('[role=radio], [role=switch], [role=tab], [role=checkbox]')) return false;
  target.click();
  return true;
}

/** The key that is down and ended a syllable. Chrome on a Mac reports it a second time, as if nothing were composed. */
let composingKey: string | null = null;
let closesDialog = false;

// Both capture, since a text field lets no key bubble.
addEventListener(
  'keydown',
  (event) => {
    // Safari ends the composition first, and marks the key by this code alone.
    const composing = event.isComposing || event.keyCode === 229;
    if (composing) composingKey = event.code;
    const ignored = composing || composingKey === event.code;
    const inDialog = document.querySelector('[aria-modal]') !== null;
    closesDialog = inDialog && !ignored;
    if (ignored || !act(event, inDialog)) return;
    event.preventDefault();
    event.stopPropagation();
  },
  true,
);

// A dialog closes as Esc comes up. It must not if that Esc ended a syllable, or was what opened it.
addEventListener(
  'keyup',
  (event) => {
    composingKey = null;
    if (event.key === 'Escape' && !closesDialog) event.stopPropagation();
  },
  true,
);

export function rememberFocus() {
  // Never a text field's, which would raise a phone's keyboard.
  const focused = document.querySelector<HTMLElement>(':focus-visible:not(input, textarea)');
  return () => {
    if (!document.querySelector(':focus:not([aria-hidden=true] *)')) focused?.focus({ preventScroll: true });
  };
}
