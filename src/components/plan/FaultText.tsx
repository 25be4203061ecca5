import type { ReactElement } from 'react';

import Typography from '../text/Typography';

type FaultTextProps = { className?: string; children: string };

/** What stops Save. It always takes room that is already there, so that no day moves. */
export default function FaultText(props: FaultTextProps): ReactElement {
  return (
    <Typography
      testID="plan-error"
      role="alert"
      variant="small"
      color="danger"
      maxScale={1}
      {...props}
    />
  );
}
