import { z } from 'zod';

export const consentSchema = z.object({ agreed: z.boolean() });

/** A parent's word on whether an under-16 may use the assistant. */
export const aiPermissionSchema = z.object({ allowed: z.boolean() });
