/** Where every test's clock starts: a Thursday morning. */
export const TEST_START = '2027-01-07T09:00:00.000Z';
