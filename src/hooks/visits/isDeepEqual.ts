import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares plain objects and arrays by value. */
export function isDeepEqual<Value>(left: Value, right: Value): boolean {
  return replaceEqualDeep(left, right) === left;
}
