import { snapshotSchema } from '@pencilled/core/snapshot';
import { z } from 'zod';

import { storedValue } from './storage';

export const snapshotCache = storedValue(
  'snapshot',
  z.object({ loginId: z.string(), tag: z.string(), snapshot: snapshotSchema }),
);
