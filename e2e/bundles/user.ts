// Eyes and fingers: reads a device's screen by its labels, taps and types.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Device } from './device';
import type { Node } from './views';

const PATIENCE_MS = 20_000;

const isInput = ({ view }: Node) => view.name.includes('TextInput');
const isButton = ({ view, props }: Node) => props.accessible && view.name === 'RCTView';
const valueOf = ({ view, props }: Node) => view.text ?? props.text ?? '';
const textOf = (node: Node) => (node.view.name === 'RCTRawText' ? node.props.text : node.children.map(textOf).join(''));
/** Without icons, which are characters for private use. */
const labelOf = (node: Node) => (node.props.accessibilityLabel ?? textOf(node)).replace(/\p{Co}/gu, '').trim();

/** Covered screens stay in the tree. */
function inSight(node: Node): Node[] {
  if (node.props.display === 'none' || node.props.activityState === 0) return [];
  const children = node.view.name === 'RNSScreenStack' ? node.children.slice(-1) : node.children;
  return [node, ...children.flatMap(inSight)];
}

export type User = ReturnType<typeof userOf>;

export function userOf({ loop, views, emit, faults, natively }: Device) {
  const nodes = () => inSight(views.root());
  const screen = () =>
    nodes()
      .flatMap((node) => {
        if (isInput(node)) return `[${labelOf(node)}: ${valueOf(node)}]`;
        return node.view.name === 'RCTText' || node.props.accessibilityLabel ? labelOf(node) : [];
      })
      .join(' | ');

  /** Any error or warning of the app's ends the wait. */
  async function until(what: string, look) {
    for (const giveUp = Date.now() + PATIENCE_MS; ; await sleep(10)) {
      if (faults.length > 0) throw new Error(faults[0]);
      const found = !loop.isBusy() && natively(look);
      if (found) return found;
      if (Date.now() > giveUp) throw new Error(`Never saw ${what} in: ${screen()}`);
    }
  }
  const find = (label: string, isKind) =>
    until(label, () => {
      const all = nodes().filter(isKind);
      return all.findLast((node) => labelOf(node) === label) ?? all.findLast((node) => labelOf(node).includes(label));
    });

  let taps = 0;
  /** Each step is an input's whole text. */
  async function press(...steps: ((text: string) => string)[]) {
    for (const step of steps) {
      const input = await until('a focused field', views.focused);
      const { view } = input;
      Object.assign(view, { text: step(valueOf(input)), eventCount: (view.eventCount ?? 0) + 1 });
      views.send(input, 'topChange', { text: view.text, eventCount: view.eventCount });
    }
  }

  return {
    until,
    screen,
    see: (text: string) => until(text, () => screen().includes(text)),
    textAt: async (testID: string) =>
      textOf(await until(testID, () => nodes().find(({ props }) => props.testID === testID))),
    follow: (path: string) => emit('url', { url: `sajulog:/${path}` }),
    async tap(label: string) {
      const button = await find(label, isButton);
      // A second apart, or the guard against double taps would drop them.
      const touch = {
        identifier: 0,
        target: button.view.tag,
        pageX: 5,
        pageY: 5,
        timestamp: Date.now() + 1000 * ++taps,
      };
      views.send(button, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      views.send(button, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    },
    focus: async (label: string) => views.focus(await find(label, isInput)),
    /** Key by key. `\b` is a backspace, and a Hangul syllable shows without its last letter first. */
    async keys(text: string) {
      for (const key of text) {
        const begun = key.normalize('NFD').slice(0, 2).normalize('NFC');
        if (key === '\b') await press((before) => before.slice(0, -1));
        else if (begun === key) await press((before) => before + key);
        else
          await press(
            (before) => before + begun,
            (before) => before.slice(0, -1) + key,
          );
      }
    },
    async type(label: string, text: string) {
      await this.focus(label);
      await this.keys(text);
    },
    async signIn(email: string, code: Promise<string>) {
      await this.type('Email', email);
      await this.tap('Send');
      await this.see(`${email}.`);
      await this.keys(await code);
    },
  };
}
