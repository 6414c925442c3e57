const DEV_SOURCE = /^(\/|(\.\.\/)+|\/\.\.\/)?dev\/|@pencilled\/dev\//;

/** Sources are named from the project's root, as esbuild and Metro list them. */
export function devSourcesAmong(sources: readonly string[]): string[] {
  return sources.filter((source) => DEV_SOURCE.test(source));
}
