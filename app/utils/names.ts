export function initialOf(name: string): string {
  const [first = ''] = name.trim();
  return first.toUpperCase();
}

/** "Riverside pool · weekly", leaving out the parts that are missing. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
