import { fileURLToPath } from 'node:url';

// Each is right from `src/` and from the bundle in `dist/`, which are equally deep.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../drizzle', import.meta.url));
export const PDF_THREAD_FILE = fileURLToPath(new URL('./files/pdf-thread.js', import.meta.url));
