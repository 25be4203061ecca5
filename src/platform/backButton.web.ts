// One spare history entry turns the browser's Back into the app's, as Escape is too.

const listeners: (() => void)[] = [];
let hasSpareEntry = false;

function addSpareEntry(): void {
  if (!hasSpareEntry) history.pushState(null, '');
  hasSpareEntry = true;
}

window.addEventListener('popstate', () => {
  if (!hasSpareEntry) return;
  hasSpareEntry = false;
  if (listeners.length === 0) return history.back();
  addSpareEntry();
  listeners.at(-1)?.();
});

window.addEventListener('keyup', ({ key }) => key === 'Escape' && listeners.at(-1)?.());

export function listenForBack(onBack: () => void): () => void {
  listeners.push(onBack);
  addSpareEntry();
  return () => listeners.splice(listeners.indexOf(onBack), 1);
}
