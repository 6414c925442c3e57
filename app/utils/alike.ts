import { replaceEqualDeep } from '@tanstack/react-query';

/** Whether two plain values hold the same. Parts that they share are not looked into. */
export function areAlike(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
