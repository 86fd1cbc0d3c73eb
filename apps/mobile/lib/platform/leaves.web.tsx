// react-native-web prepares every view and text for gestures, measuring and refs, at several times the cost of the
// element itself. One that only has a style and a name needs none of that, and is drawn here as a bare element.
import { type CSSProperties, type ReactNode, useState } from 'react';
import {
  type GestureResponderEvent,
  type PressableProps,
  StyleSheet,
  Text,
  type TextProps,
  View,
  type ViewProps,
} from 'react-native';
import { unbroken } from './unbroken';

/** In the browser `StyleSheet` is also a function, from styles to a class name and what is left inline. */
const resolve = StyleSheet as unknown as (styles: object[]) => Resolved;
type Resolved = [className: string, inline: CSSProperties | null];

/** A tree of the lists of styles met so far. react-native-web would work each out again at every use. */
type Known = { resolved?: Resolved; next: WeakMap<object, Known> };
const known: Known = { next: new WeakMap() };

function resolveOnce(nested: unknown[]): Resolved {
  const styles = nested.flat(Infinity).filter(Boolean) as object[];
  let place = known;
  for (const style of styles) {
    const next = place.next.get(style) ?? { next: new WeakMap() };
    place.next.set(style, next);
    place = next;
  }
  return (place.resolved ??= resolve(styles));
}

/** The last three mean nothing in a browser. */
const BARE_PROPS = new Set([
  ...['children', 'style', 'testID', 'role', 'aria-label', 'aria-hidden'],
  ...['accessible', 'allowFontScaling', 'lineBreakStrategyIOS'],
]);

/** Other roles bring an element of their own, such as a heading. */
const BARE_ROLES = new Set([undefined, 'img', 'radiogroup', 'tablist']);

const isBare = (props: ViewProps | TextProps) =>
  BARE_ROLES.has(props.role) && Object.keys(props).every((name) => BARE_PROPS.has(name));

function attributes(reset: unknown, props: ViewProps | TextProps) {
  const [className, style] = resolveOnce([reset, props.style]);
  return {
    className,
    style: style ?? undefined,
    role: props.role,
    'aria-label': props['aria-label'],
    'aria-hidden': props['aria-hidden'] || undefined,
    'data-testid': props.testID,
  };
}

export function LeafView(props: ViewProps) {
  return isBare(props) ? <div {...attributes(resets.view$raw, props)}>{props.children}</div> : <View {...props} />;
}

/** Text inside it would not know that it is nested. */
const isPlain = (children: ReactNode) => typeof children !== 'object';

export function LeafText({ numberOfLines, children, ...props }: TextProps) {
  const clip =
    numberOfLines === 1 ? resets.oneLine : numberOfLines && [resets.lines, { WebkitLineClamp: numberOfLines }];
  return isBare(props) && isPlain(children) ? (
    <span dir="auto" {...attributes([resets.text$raw, clip], props)}>
      {unbroken(children)}
    </span>
  ) : (
    <Text numberOfLines={numberOfLines} {...props}>
      {unbroken(children)}
    </Text>
  );
}

/** Its `aria-` props pass as they are; the phone's own are dropped. */
export function LeafPressable(props: PressableProps & { children?: ReactNode }) {
  const { style, onPress, disabled, children, accessibilityHint, accessibilityState, testID, ...aria } = props;
  const [pressed, setPressed] = useState(false);
  const state = { pressed, hovered: false };
  const release = () => setPressed(false);
  return (
    <button
      type="button"
      {...attributes(resets.button$raw, { testID, style: typeof style === 'function' ? style(state) : style })}
      {...(aria as object)}
      disabled={disabled ?? undefined}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
      onClick={(event) => {
        event.stopPropagation();
        onPress?.(event as unknown as GestureResponderEvent);
      }}
    >
      {children}
    </button>
  );
}

// The defaults of React Native's own. `$raw` makes a style one class, which every other style overrides.
const SHARED = { border: '0 solid black', boxSizing: 'border-box', position: 'relative' } as const;
const CLIPPED = { maxWidth: '100%', textOverflow: 'ellipsis' };
const VIEW = {
  ...SHARED,
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  alignContent: 'flex-start',
  minWidth: 0,
  minHeight: 0,
  zIndex: 0,
} as const;
const resets = StyleSheet.create({
  view$raw: VIEW,
  button$raw: {
    ...VIEW,
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  } as object,
  text$raw: {
    ...SHARED,
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
  oneLine: { ...CLIPPED, overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' } as object,
  lines: { ...CLIPPED, overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' } as object,
});
