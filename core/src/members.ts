import { z } from 'zod';

import { type Day, hasReachedAge } from './days';
import { daySchema, idSchema, instantSchema, nameSchema } from './fields';

export const ROLES = ['parent', 'child', 'nanny', 'driver'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const adultRoleSchema = roleSchema.exclude(['child']);
export type AdultRole = z.infer<typeof adultRoleSchema>;

export const roleChangeSchema = z.object({ role: adultRoleSchema });
export const handOverSchema = z.object({ ownerId: idSchema });

export const MEMBER_COLOURS = [
  '#f06292',
  '#4fc3f7',
  '#ffb74d',
  '#ba68c8',
  '#4db6ac',
  '#e57373',
  '#7986cb',
  '#dce775',
  '#a1887f',
] as const;
export const colourSchema = z.enum(MEMBER_COLOURS);
export type MemberColour = z.infer<typeof colourSchema>;

export function firstFreeColour(taken: readonly string[]): MemberColour {
  return MEMBER_COLOURS.find((colour) => !taken.includes(colour)) ?? MEMBER_COLOURS[0];
}

export const MAX_NAMES_IN_A_LIST = 10;

export const profileSchema = z.object({
  displayName: nameSchema,
  /** What letters may call a child: Маша, Masha. */
  otherNames: z.array(nameSchema).max(MAX_NAMES_IN_A_LIST),
  /** School classes and groups: "Year 3", "5Б". */
  classes: z.array(nameSchema).max(MAX_NAMES_IN_A_LIST),
  birthDate: daySchema.nullable(),
  colour: colourSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The part of a profile that everyone has. The rest is for matching letters to children. */
export const nameAndColourSchema = profileSchema.pick({ displayName: true, colour: true });
export type NameAndColour = z.infer<typeof nameAndColourSchema>;

export const profileEditSchema = profileSchema.extend({ before: profileSchema.optional() });
export const nameAndColourEditSchema = nameAndColourSchema.extend({
  before: nameAndColourSchema.optional(),
});

export const NO_SCHOOL_DETAILS = { otherNames: [], classes: [], birthDate: null };

export const memberSchema = profileSchema.extend({
  id: idSchema,
  role: roleSchema,
  isUnder16: z.boolean(),
  /** Whether a parent lets this under-16 use the assistant. */
  hasAiPermission: z.boolean(),
  createdAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

export function isChild(member: { readonly role: Role }): boolean {
  return member.role === 'child';
}

export function isParent(member: { readonly role: Role }): boolean {
  return member.role === 'parent';
}

export function isBornBy({ birthDate }: Profile, today: Day): boolean {
  return birthDate === null || birthDate <= today;
}

export function ageOn(today: Day, birthDate: Day): number {
  const turnsThisYear = Number.parseInt(today) - Number.parseInt(birthDate);
  return hasReachedAge(birthDate, turnsThisYear, today) ? turnsThisYear : turnsThisYear - 1;
}

/** The names on one typed line, such as "Maria, Маша". */
export function splitNames(typed: string): string[] {
  const names = typed.split(/[,;\n]/).map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}
