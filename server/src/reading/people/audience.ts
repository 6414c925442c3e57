import type { EventAudience } from '@pencilled/core/events';
import type { Reason, Remarks } from '@pencilled/core/remarks';

import type { LetterMember } from '../letter';
import { fold } from '../text/patterns';
import { findClasses, holdsClass, readClassName } from './classes';
import { nameFinderFor } from './names';

/** Whom a passage is for, among a family's children. */
export type Audience = Pick<Remarks, 'concerns' | 'reasons'>;

export const EVERYONE: Audience = { concerns: 'everyone', reasons: [] };

export function childIdsOf({ reasons }: Audience): string[] {
  return reasons.map((reason) => reason.childId);
}

/** Whether it names children or classes, and none of those whom the event is for. */
export function leavesOut(audience: Audience, { childIds }: EventAudience): boolean {
  if (audience.concerns === 'everyone' || childIds.length === 0) return false;
  return !childIdsOf(audience).some((id) => childIds.includes(id));
}

/** Not a bare «5А», which may as well be a house or a seat. */
const OWN_NAME = /[a-z]|[а-я]{2}/;
const GENERAL_WORD = /(?:^| )(?:class|group|класс|группа)(?= |$)/g;

function wordsOf(folded: string): string {
  return folded.replace(/[^\p{L}\d]+/gu, ' ').trim();
}

/** For a class with a name of its own, such as "Owls", "3JS" or «Солнышко». */
function ownNameOf(className: string): string | undefined {
  const name = wordsOf(fold(className).replace(GENERAL_WORD, ''));
  return OWN_NAME.test(name) ? name : undefined;
}

/** Gives a reader of passages, which answers undefined for one that names no child and no class. */
export function audienceReaderFor(
  children: readonly LetterMember[],
): (passage: string) => Audience | undefined {
  const findNamed = nameFinderFor(children);
  const classes = children.flatMap(({ id, classes: names }) =>
    names.map((className) => ({
      childId: id,
      className,
      own: readClassName(className),
      ownName: ownNameOf(className),
    })),
  );
  // While a child has no class, any class's date may be theirs, so none is folded away.
  const knowsEveryYear =
    children.length > 0 &&
    children.every((child) => child.classes.length > 0) &&
    classes.some(({ own }) => own);

  return (passage) => {
    const folded = fold(passage);
    const named = findNamed(passage);
    const written = findClasses(folded);
    const words = ` ${wordsOf(folded)} `;
    const matching = classes.filter(
      ({ own, ownName }) =>
        (own && written.some((each) => holdsClass(each, own))) ||
        (ownName && words.includes(` ${ownName} `)),
    );

    const reasons = children.flatMap((child): Reason | [] => {
      if (named.includes(child)) return { kind: 'named', childId: child.id };
      const className = matching.find(({ childId }) => childId === child.id)?.className;
      return className ? { kind: 'inClass', childId: child.id, className } : [];
    });
    if (reasons.length > 0) return { concerns: 'ourChildren', reasons };
    if (written.length === 0) return undefined;
    return knowsEveryYear ? { concerns: 'otherClasses', reasons } : EVERYONE;
  };
}
