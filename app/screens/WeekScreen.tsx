import type { ReactNode } from 'react';

export function WeekScreen(): ReactNode {
  return null;
}
