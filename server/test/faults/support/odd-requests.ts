/** Seeded ways to spoil a valid request, of the form `{ id, page, query, body }`. */
import fc from 'fast-check';

const ID = /^[\da-f-]{36}$/;
const ODD_DAYS = [
  '1900-01-01',
  '2199-12-31',
  '2028-02-29',
  '2027-02-29',
  '0000-01-01',
  '9999-12-31',
];
const ODD_TIMES = ['00:00', '23:59', '24:00', '09:00:30'];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 53) + 1, 2 ** 53 - 1, 1e21];
const ODD_RULES = [
  'FREQ=WEEKLY',
  'FREQ=DAILY;UNTIL=99991231',
  'FREQ=WEEKLY;BYDAY=TU;UNTIL=19000101',
  'FREQ=WEEKLY;INTERVAL=0;BYDAY=XX',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=MONTHLY;UNTIL=20270230',
  'FREQ=YEARLY',
  'FREQ=SECONDLY',
];
const ODD_WORDS = ['', ' ', 'a\0b', '\ud800', "'; --", '%\\', '__proto__', 'child', 'Etc/GMT-14'];

const oddText = fc.oneof(
  fc.constantFrom(...ODD_WORDS),
  fc.constantFrom(60, 200, 2_000, 100_000).map((length) => 'İ'.repeat(length)),
  fc.string({ unit: 'binary' }),
);

/** Values of the same kind as this one, which therefore get past the first checks. */
function lookAlikesOf(value, realIds) {
  const realId = fc.constantFrom(...realIds);
  const id = fc.oneof(
    realId,
    realId,
    fc.uuid(),
    realId.map((each) => each.toUpperCase()),
  );
  const [day, time, number, rule] = [ODD_DAYS, ODD_TIMES, ODD_NUMBERS, ODD_RULES].map((values) =>
    fc.constantFrom(...values),
  );
  if (value === null) return fc.oneof(id, day, time, number, rule);
  if (Array.isArray(value))
    return fc.oneof(fc.array(id), fc.array(day), fc.constant([...value, ...value]));
  if (typeof value === 'boolean') return fc.constant(!value);
  if (typeof value === 'number') return number;
  if (ID.test(value)) return id;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return day;
  return /^\d\d:\d\d$/.test(value) ? time : oddText;
}

function spoiltBytes(bytes) {
  const position = fc.nat(bytes.length - 1);
  return fc.oneof(
    position.map((end) => bytes.subarray(0, end)),
    position.map((at) => Buffer.from(bytes).fill(0xff, at, Math.min(at + 16, bytes.length))),
  );
}

function isRecord(value) {
  return value?.constructor === Object;
}

/** The path to each field, however deep it lies. */
export function pathsIn(value) {
  if (!isRecord(value)) return [[]];
  return Object.keys(value).flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]));
}

function spoiltAt(value, [key, ...rest], realIds) {
  if (key) return spoiltAt(value[key], rest, realIds).map((odd) => ({ ...value, [key]: odd }));
  if (Buffer.isBuffer(value)) return spoiltBytes(value);
  return fc.oneof(
    { weight: 6, arbitrary: lookAlikesOf(value, realIds) },
    fc.jsonValue({ maxDepth: 2 }),
    fc.constant(undefined),
  );
}

/** Mostly the request with one field spoilt, and now and then with any JSON for its body. */
export function spoil(request, realIds, seed) {
  const paths = pathsIn(request);
  const anyBody = fc.jsonValue().map((body) => ({ ...request, body }));
  const nearlyValid = paths.length > 0 && spoiltAt(request, paths[seed % paths.length], realIds);
  const odd = nearlyValid ? fc.oneof({ weight: 9, arbitrary: nearlyValid }, anyBody) : anyBody;
  return fc.sample(fc.noBias(odd), { seed, numRuns: 1 })[0];
}
