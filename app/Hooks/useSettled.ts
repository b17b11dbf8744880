import {useEffect, useState} from 'react';

const PAUSE = 250;

/** Follows a value once it stops changing, so that typing costs one request. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
