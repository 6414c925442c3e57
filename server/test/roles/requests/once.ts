/** For a record that is slow to make and that no call uses up: each family makes it once. */
export function oncePerFamily(prepare) {
  const prepared = {};
  return (people) => (prepared[people.householdId] ??= prepare(people));
}
