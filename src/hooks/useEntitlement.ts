import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { entitlementAtom, noticeExpiryAtom } from '@/atoms/entitlement';
import type { Entitlement } from '@/lib/types';

/** The entitlement, brought up to date as the screen opens. */
export function useEntitlement(): Entitlement {
  const noticeExpiry = useSetAtom(noticeExpiryAtom);

  useFocusEffect(useCallback(() => void noticeExpiry(), [noticeExpiry]));

  return useAtomValue(entitlementAtom);
}
