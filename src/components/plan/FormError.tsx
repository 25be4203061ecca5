import { type ReactElement, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DraftControl } from '@/hooks/usePlanForm';
import type { DraftFault } from '@/utils/planSchema';

import Typography from '../text/Typography';

/** The first thing that stops Save. It stands under the title, where no keyboard hides it. */
export default function FormError({ control }: { control: DraftControl }): ReactElement | null {
  const { errors, submitCount } = useFormState({ control });
  const { t } = useDisplay();

  const fault = (errors.title ?? errors.range)?.message as DraftFault | undefined;
  const text = fault && t(`form.${fault}`);

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, submitCount]);

  if (!text) return null;
  return (
    <Typography
      testID="plan-error"
      role="alert"
      variant="control"
      color="danger"
      maxScale={1.1}
      className="px-2 pt-1"
    >
      {text}
    </Typography>
  );
}
