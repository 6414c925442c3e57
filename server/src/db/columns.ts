import { customType } from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const WITH_ZONE = { withTimezone: true, precision: 3 } as const;
export const CASCADE = { onDelete: 'cascade' } as const;
export const SET_NULL = { onDelete: 'set null' } as const;
