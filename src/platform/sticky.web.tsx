import type { ReactElement } from 'react';

import type { StickyProps } from './sticky';

export { ScrollView as StickyScrollView } from 'react-native';

export function Sticky({ inset, travel, height, zIndex, children }: StickyProps): ReactElement {
  // The outer box fills the parent, since a button would centre shorter content.
  return (
    <div style={{ height: height + travel }}>
      <div style={{ position: 'sticky', top: inset, height, zIndex }}>{children}</div>
    </div>
  );
}
