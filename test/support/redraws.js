/** In a page, before React loads: collects in `window.redrawn` the components that render again. */
export const watchRedraws = () => {
  const PERFORMED_WORK = 1;
  window.redrawn = new Set();
  const visit = (fiber) => {
    const before = fiber.alternate;
    if (before && fiber.flags & PERFORMED_WORK) window.redrawn.add(fiber.type?.name);
    if (fiber.child === before?.child) return;
    for (let { child } = fiber; child; child = child.sibling) visit(child);
  };
  // React reports each commit to its developer tools through this hook.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => visit(root.current),
  };
};
