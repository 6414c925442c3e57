import { type Section, sectionSchema } from '@/constants/sections';

export interface Place {
  readonly section: Section;
  /** Left out, the section keeps the selection that it had. */
  readonly selectedId?: string | null;
}

const LINK = /^pencilled:\/\/\/?([a-z]+)(?:\/([\w:-]+))?\/?(?:[?#].*)?$/i;

/** Reads `pencilled://inbox/<id>`. Any other URL, such as the share extension's, is no place. */
export function placeOfLink(url: string): Place | undefined {
  const [, name, selectedId] = LINK.exec(url) ?? [];
  const section = sectionSchema.safeParse(name?.toLowerCase()).data;
  return section && { section, selectedId };
}
