import type { ReactElement } from 'react';

import { useDraftFault } from '@/hooks/plan/useDraftFault';
import type { DraftControl } from '@/hooks/plan/usePlanForm';

import SheetSubtitle from '../sheets/SheetSubtitle';
import FaultText from './FaultText';

type HeaderNoteProps = { control: DraftControl; notice?: string };

/** The line right above the name: what is wrong with it, or else the notice. */
export default function HeaderNote({ control, notice }: HeaderNoteProps): ReactElement | null {
  const fault = useDraftFault(control, 'title');

  if (fault) return <FaultText className="text-center">{fault}</FaultText>;
  return notice ? <SheetSubtitle>{notice}</SheetSubtitle> : null;
}
