import { useEffect, useState } from 'react';

const LONGEST_TAP_MS = 1000;

/** Gives each new value for as long as a tap can last, so that what a finger prepared and then left is put away. */
export function useForOneTap<T extends object>(value: T | undefined): T | undefined {
  const [expired, setExpired] = useState<T>();
  useEffect(() => {
    if (!value) return;
    const timer = setTimeout(setExpired, LONGEST_TAP_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return value === expired ? undefined : value;
}
