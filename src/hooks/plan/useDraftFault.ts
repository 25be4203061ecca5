import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import type { DraftFault } from '@/utils/draft';

import { useDisplay } from '../useDisplay';
import type { DraftControl } from './usePlanForm';

const FIELDS = ['title', 'range', 'since'] as const;

/** The words for what stops Save, when this field is the first with a fault. */
export function useDraftFault(
  control: DraftControl,
  field: (typeof FIELDS)[number]
): string | undefined {
  const { errors, submitCount } = useFormState({ control });
  const { t } = useDisplay();

  const isFirst = FIELDS.find((name) => errors[name]) === field;
  const text = isFirst ? t(`form.${errors[field]?.message as DraftFault}`) : undefined;

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, submitCount]);

  return text;
}
