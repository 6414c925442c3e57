import type { Day } from '@pencilled/core/days';
import type { DocumentReading } from '@pencilled/core/documents';
import { lineSchema } from '@pencilled/core/fields';
import { MAX_QUOTE_CHARACTERS } from '@pencilled/core/limits';
import type { Member } from '@pencilled/core/members';

import { findNamed } from '../reading/people/names';
import { locateQuote, quoteAt, quoteFinderFor } from '../reading/quotes';
import { overlap, type Span } from '../reading/text/spans';
import type { DocumentAnswer, DocumentInput } from './document-model';
import { findPossibleExpiries } from './expiry-dates';
import { type MachineZone, readMachineZone } from './machine-zone';

type Owner = Pick<Member, 'id' | 'displayName' | 'otherNames' | 'birthDate'>;

interface QuotedExpiry {
  readonly expiresOn: Day;
  readonly quote: Span;
}

/** The model's day stands only if its quote is in the text, and prints that day as an expiry. */
function checkedExpiry(input: DocumentInput, answer: DocumentAnswer): QuotedExpiry | undefined {
  const [quote] = quoteFinderFor(input.text)(answer.expiryQuote);
  if (!quote) return undefined;
  const date = findPossibleExpiries(input.text, input.today).find(
    (possible) => overlap(possible, quote) && possible.days.includes(answer.expiresOn),
  );
  const isShort = quote.end - quote.start <= MAX_QUOTE_CHARACTERS;
  return date && { expiresOn: answer.expiresOn, quote: isShort ? quote : date };
}

/** Twins share a birth date and a father may share a name, so only a sole match counts. */
function ownerIdOf(owners: readonly Owner[], holder: string, zone?: MachineZone): string | null {
  const birthDate = zone?.birthDate;
  const bornThen = owners.filter((owner) => birthDate && owner.birthDate === birthDate);
  const notRuledOut = owners.filter((owner) => !birthDate || !owner.birthDate);
  const named = findNamed(`${holder}, ${zone?.givenNames ?? ''}`, [...bornThen, ...notRuledOut]);
  const [owner] = [bornThen, named].find((matches) => matches.length === 1) ?? [];
  return owner?.id ?? null;
}

function asLine(text = ''): string {
  return lineSchema.catch('').parse(text.replace(/\s+/g, ' '));
}

/** What our own checks let stand of a model's answer. The machine-readable zone wins over it. */
export function checkReading(
  input: DocumentInput,
  answer: DocumentAnswer,
  owners: readonly Owner[],
): DocumentReading {
  const zone = readMachineZone(input.text, input.today);
  const expiry = zone?.expiresOn
    ? { expiresOn: zone.expiresOn, quote: zone.datesLine }
    : checkedExpiry(input, answer);

  return {
    document: {
      memberId: ownerIdOf(owners, answer.holder, zone),
      type: zone?.type ?? answer.type,
      title: asLine(answer.title),
      number: zone?.number ?? asLine(locateQuote(input.text, answer.number)?.sourcePhrase),
      country: asLine(answer.country),
      expiresOn: expiry?.expiresOn ?? null,
    },
    ...(expiry ? quoteAt(input.text, expiry.quote) : { sourcePhrase: '', phraseStart: null }),
    isFromMachineZone: Boolean(zone?.expiresOn),
  };
}
