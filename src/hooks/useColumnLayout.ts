import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

import type { Size } from '@/lib/types';
import { type ColumnLayout, columnLayout } from '@/utils/columnLayout';

export function useColumnLayout(count: number, { width, height }: Size): ColumnLayout {
  return useMemo(
    () => columnLayout(count, { width, height }, PixelRatio.get()),
    [count, width, height]
  );
}
