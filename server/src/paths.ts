import { fileURLToPath } from 'node:url';

/** Right from `src/` and from the bundle in `dist/`, which are equally deep. */
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../drizzle', import.meta.url));
