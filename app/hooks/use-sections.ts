import { type Section, SECTIONS, sectionSchema } from '@/constants/sections';

import { useSnapshot } from './use-snapshot';

/** The sections that this member has, in order. */
export function useSections(): Section[] {
  const actions = useSnapshot(({ me }) => me.can);
  return sectionSchema.options.filter((section) => actions.includes(SECTIONS[section].action));
}
