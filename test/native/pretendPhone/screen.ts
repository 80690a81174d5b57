/** Stands in for React Native's renderer: keeps the tree of native views, and lays out and draws nothing. */

const flatten = view => [view, ...view.children.flatMap(flatten)];

const textsIn = views => views.flatMap(view => view.props.text ?? []);

const copy = (view, props, children) => ({
  ...view,
  props: { ...view.props, ...props },
  children: [...children],
});

export const createScreen = (complain: (message: string) => void) => {
  let roots = [];
  const views = () => roots.flatMap(flatten);

  return {
    views,
    texts: () => textsIn(views()),
    /** The handler of the frontmost view that has one and goes by this name. */
    handlerOf: (name: RegExp, event: string) =>
      views()
        .filter(view =>
          name.test(
            view.props.accessibilityLabel ?? textsIn(flatten(view)).join(' '),
          ),
        )
        .map(view => view.fiber.stateNode.canonical?.currentProps[event])
        .findLast(Boolean),
    uiManager: {
      createNode: (_tag, type, _root, props, fiber) => ({
        type,
        props: props ?? {},
        fiber,
        children: [],
      }),
      cloneNodeWithNewProps: (view, props) => copy(view, props, view.children),
      cloneNodeWithNewChildren: view => copy(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => copy(view, props, []),
      appendChild: (parent, child) => {
        if (child.type === 'RCTRawText' && !parent.type.includes('Text')) {
          complain(`"${child.props.text}" is not inside a Text`);
        }
        parent.children.push(child);
      },
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => (roots = set),
    },
  };
};
