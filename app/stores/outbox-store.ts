import { sendWrite, type Write } from '@/services/writes';

import { sync } from './sync-store';

export async function queueWrite(write: Write): Promise<void> {
  await sendWrite(write);
  await sync();
}
