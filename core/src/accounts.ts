import { z } from 'zod';

import { idSchema, instantSchema, lineSchema, nameSchema } from './fields';
import { householdFieldsSchema } from './households';

export const newHouseholdSchema = householdFieldsSchema.extend({
  displayName: nameSchema,
  deviceName: nameSchema,
});
export type NewHousehold = z.infer<typeof newHouseholdSchema>;

export const codeSignInSchema = z.object({ code: lineSchema.min(1), deviceName: nameSchema });
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

/** What a signed-in phone keeps in its secure store. */
export const credentialsSchema = z.object({
  token: z.string(),
  vaultKey: z.string(),
  memberId: idSchema,
  loginId: idSchema,
  deviceId: idSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** Only a hash of the recovery code is stored, so this is the one time that it can be shown. */
export const newRecoveryCodeSchema = z.object({ recoveryCode: lineSchema });
export type NewRecoveryCode = z.infer<typeof newRecoveryCodeSchema>;

export const newLoginSchema = newRecoveryCodeSchema.extend({ credentials: credentialsSchema });
export type NewLogin = z.infer<typeof newLoginSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  deviceName: nameSchema,
  isThisOne: z.boolean(),
  createdAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** What parents see of a child's login: when it began, and with whose code. */
export const childLoginSchema = z.object({
  id: idSchema,
  admittedBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type ChildLogin = z.infer<typeof childLoginSchema>;
