// react-native-web prepares every view and text for gestures, measuring and refs, at several times the cost of the
// element itself. One that only has a style and a name needs none of that, and is drawn here as a bare element.
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, View, type ViewProps } from 'react-native';

/** In the browser `StyleSheet` is also a function, from styles to a class name and what is left inline. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** The last three mean nothing in a browser. */
const BARE_PROPS = new Set([
  ...['children', 'style', 'testID', 'role', 'aria-label', 'aria-hidden'],
  ...['accessible', 'allowFontScaling', 'lineBreakStrategyIOS'],
]);

// Other roles bring an element of their own, such as a heading.
const isBare = (props: ViewProps | TextProps) =>
  (props.role === undefined || props.role === 'img') && Object.keys(props).every((name) => BARE_PROPS.has(name));

function attributes(reset: object, props: ViewProps | TextProps) {
  const [className, style] = resolve([reset, props.style]);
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

export function LeafText(props: TextProps) {
  return isBare(props) && isPlain(props.children) ? (
    <span dir="auto" {...attributes(resets.text$raw, props)}>
      {props.children}
    </span>
  ) : (
    <Text {...props} />
  );
}

// The defaults of React Native's own. `$raw` makes a style one class, which every other style overrides.
const SHARED = { border: '0 solid black', boxSizing: 'border-box', position: 'relative' } as const;
const resets = StyleSheet.create({
  view$raw: {
    ...SHARED,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  text$raw: {
    ...SHARED,
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
});
