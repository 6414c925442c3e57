interface Overrides {
  readonly apiUrl?: string;
  readonly now?: string;
  readonly hidesPanel?: boolean;
}

/** What a Chromium journey, a screenshot or the bench sets before the page loads. */
export function browserOverrides(): Overrides {
  return JSON.parse(localStorage.getItem('dev.overrides') ?? '{}');
}
