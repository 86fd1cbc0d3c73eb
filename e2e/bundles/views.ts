// The native half of Fabric: a tree of immutable nodes, and the events that views send. Sizes are made up.
import type { Loop } from './loop';

/** `view` is what outlives a node's clones. */
export type Node = { view; props; children: Node[] };

export const ROOT_TAG = 11;
export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA = { frame: WINDOW, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

const FIRST_EVENTS = {
  RNCSafeAreaProvider: ['topInsetsChange'],
  RNSScreen: ['topWillAppear', 'topAppear'],
  RCTModalHostView: ['topShow'],
};

function sizeOf({ view, props: { width, height, flex } }: Node) {
  const fills = flex === 1 || /Scroll|Screen|Root/.test(view.name);
  return [typeof width === 'number' ? width : WINDOW.width, typeof height === 'number' ? height : fills ? 700 : 72];
}

export type Views = ReturnType<typeof createViews>;

/** `natively` runs work that a phone would do off the app's thread. */
export function createViews(loop: Loop, natively) {
  let root: Node = { view: { tag: ROOT_TAG, name: 'Root' }, props: {}, children: [] };
  let places: Map<number, { node: Node; parent?: Node }> | undefined;
  let dispatch, focused;
  let [isDiscrete, commits] = [false, 0];

  function placed() {
    const visit = (node: Node, parent?: Node) => {
      places!.set(node.view.tag, { node, parent });
      node.children.forEach((child) => visit(child, node));
    };
    if (!places) natively(() => ((places = new Map()), visit(root)));
    return places!;
  }
  const placeOf = ({ view }: Node) => placed().get(view.tag);

  function send({ view }: Node, type: string, body = {}, discrete = true) {
    loop.later(() => {
      isDiscrete = discrete;
      dispatch(view.fiber, type, { target: view.tag, ...body });
      isDiscrete = false;
    });
  }
  function focus(node?: Node) {
    if (focused?.view === node?.view) return;
    if (focused && placeOf(focused)) send(focused, 'topBlur');
    if ((focused = node)) send(focused, 'topFocus');
  }
  function mount(node: Node) {
    const { view, props } = node;
    const [width, height] = sizeOf(node);
    if (props.onLayout && view.size !== `${width}×${height}`) {
      view.size = `${width}×${height}`;
      send(node, 'topLayout', { layout: { x: 0, y: 0, width, height } }, false);
    }
    if (view.isMounted) return;
    view.isMounted = true;
    FIRST_EVENTS[view.name]?.forEach((type) => send(node, type, SAFE_AREA, false));
    if (props.autoFocus) focus(node);
  }

  const clone = ({ view, props }: Node, children: Node[], changed?) => ({
    view,
    children,
    props: changed ? { ...props, ...changed } : props,
  });
  const measures = {
    measure: (node, answer) => answer(0, 0, ...sizeOf(node), 0, 0),
    measureInWindow: (node, answer) => answer(0, 0, ...sizeOf(node)),
    measureLayout: (node, _within, _fail, answer) => answer(0, 0, ...sizeOf(node)),
    getBoundingClientRect: (node) => [0, 0, ...sizeOf(node)],
    setNativeProps() {},
  };

  return {
    send,
    focus,
    root: () => root,
    commits: () => commits,
    focused: () => focused && placeOf(focused)?.node,
    dom: {
      ...measures,
      linkRootNode: (_tag, fiber) => ((root.view.fiber = fiber), root),
      isConnected: (node) => Boolean(placeOf(node)),
      getParentNode: (node) => placeOf(node)?.parent?.view.fiber,
      getChildNodes: (node) => placeOf(node)?.node.children.map((child) => child.view.fiber) ?? [],
    },
    manager: {
      ...measures,
      // Reanimated copies whatever it can enumerate in a node.
      createNode: (tag, name, _root, props, fiber) => ({
        view: Object.defineProperty({ tag, name }, 'fiber', { value: fiber }),
        props: props ?? {},
        children: [],
      }),
      cloneNodeWithNewChildren: (node, children = []) => clone(node, children),
      cloneNodeWithNewProps: (node, props) => clone(node, [...node.children], props),
      cloneNodeWithNewChildrenAndProps: (node, ...rest) => clone(node, rest.at(-2) ?? [], rest.at(-1)),
      createChildSet: () => [],
      appendChild: (node, child) => node.children.push(child),
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_tag, children) {
        [root, places] = [clone(root, children), undefined];
        commits++;
        loop.later(() => natively(() => placed().forEach(({ node }) => mount(node))));
      },
      registerEventHandler: (handler) => (dispatch = handler),
      dispatchCommand(node, command, [eventCount, text] = []) {
        if (command === 'focus') focus(node);
        if (command === 'blur' && focused?.view === node.view) focus();
        if (command === 'setTextAndSelection' && text != null && eventCount >= (node.view.eventCount ?? 0))
          node.view.text = text;
      },
      findShadowNodeByTag_DEPRECATED: (tag) => placed().get(tag)?.node ?? null,
      setIsJSResponder() {},
      sendAccessibilityEvent() {},
      configureNextLayoutAnimation() {},
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => Number(isDiscrete),
    },
  };
}
