import { z } from 'zod';

import { codeSignInSchema } from './accounts';
import { idSchema, instantSchema, nameSchema } from './fields';
import { adultRoleSchema, colourSchema, nameAndColourSchema, roleSchema } from './members';

export const INVITE_LENGTH = 6;
export const INVITE_DAYS = 7;
export const CHILD_CODE_LENGTH = 8;
export const CHILD_CODE_MINUTES = 15;

export const CODE_KINDS = ['invite', 'childCode'] as const;
export type CodeKind = (typeof CODE_KINDS)[number];

/** An adult joins as a new member. An older child joins the profile that a parent made. */
export const newInviteSchema = z.discriminatedUnion('role', [
  z.object({ role: adultRoleSchema }),
  z.object({ role: z.literal('child'), memberId: idSchema }),
]);
export type NewInvite = z.infer<typeof newInviteSchema>;

/** Only a hash of the code is stored, so this is the one time that it can be shown. */
export const newCodeSchema = z.object({ id: idSchema, code: z.string(), expiresAt: instantSchema });
export type NewCode = z.infer<typeof newCodeSchema>;

/** What parents see of a code after it was made. */
export const issuedCodeSchema = z.object({
  id: idSchema,
  kind: z.enum(CODE_KINDS),
  role: roleSchema,
  /** The child that it is for, or the adult who joined with it. */
  memberId: idSchema.nullable(),
  createdBy: idSchema.nullable(),
  expiresAt: instantSchema,
  usedAt: instantSchema.nullable(),
});
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

export const typedCodeSchema = codeSignInSchema.pick({ code: true });

/** What someone who holds an invite learns before they accept it. */
export const invitationSchema = z.object({
  householdName: nameSchema,
  role: roleSchema,
  /** Empty unless the profile exists already. */
  displayName: z.string(),
  colour: colourSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const redemptionSchema = codeSignInSchema.extend({
  /** A secret of the phone's own. With it, that phone can try again if the answer is lost. */
  claim: idSchema.optional(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const joiningSchema = redemptionSchema.extend(nameAndColourSchema.shape);
export type Joining = z.infer<typeof joiningSchema>;
