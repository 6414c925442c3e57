import { z } from 'zod';

/** Set when the app is built. */
export const API_URL = z
  .url({ protocol: /^https$/, error: "EXPO_PUBLIC_API_URL must be the server's https address" })
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');
