import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Lets a listener that is set up once read the newest value. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
