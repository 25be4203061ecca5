/** A view and everything inside it, in drawing order. */
export function viewsIn(view, found = []) {
  found.push(view);
  for (const child of view.children) viewsIn(child, found);
  return found;
}

/** A view and its ancestors, nearest first. */
export function lineageOf(view) {
  const lineage = [];
  for (let each = view; each; each = each.parent) lineage.push(each);
  return lineage;
}

export const isScrollView = (view) => view.type === 'RCTScrollView';
export const clips = (view) => view.style.overflow === 'hidden' || isScrollView(view);

export const textOf = (view) =>
  viewsIn(view)
    .map(({ runs = [] }) => runs.map(({ text }) => text).join(''))
    .filter(Boolean)
    .join(' ');

/** How a failure names a view. */
export function nameOf(view) {
  const { testID, 'aria-label': label, accessibilityLabel } = view.props;
  const words = view.runs ? textOf(view) : (label ?? accessibilityLabel);
  if (testID || words) return testID ?? JSON.stringify(words);
  return view.parent
    ? `a view in ${nameOf(view.parent)}`.replace(/(a view in )+/, '$1')
    : 'the window';
}
