/** Stands in for React Native's renderer: keeps the tree of native views, and lays out and draws nothing. */

const flatten = view => [view, ...view.children.flatMap(flatten)];

const copy = (view, props, children) => ({
  ...view,
  props: { ...view.props, ...props },
  children: [...children],
});

export const createScreen = () => {
  let roots = [];
  const views = () => roots.flatMap(flatten);

  return {
    views,
    texts: () => views().flatMap(view => view.props.text ?? []),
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
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => (roots = set),
    },
  };
};
