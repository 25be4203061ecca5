import type { ReactElement } from 'react';

import Typography from '../text/Typography';

export default function SheetSubtitle({ children }: { children: string }): ReactElement {
  return (
    <Typography
      testID="sheet-subtitle"
      variant="small"
      color="second"
      maxScale={1}
      numberOfLines={2}
      className="text-center"
    >
      {children}
    </Typography>
  );
}
