function pagePaths(path, count) {
  return Array.from({ length: count }, (_, index) => `${path}/pages/${index + 1}`);
}

async function inboxPaths(read, query = '') {
  const { items, next } = await read(`/inbox${query}`);
  const paths = next ? await inboxPaths(read, `?before=${next}`) : [];
  for (const { id, kind } of items) {
    const path = `/inbox/${id}`;
    paths.push(path, ...pagePaths(path, (await read(path)).content.pageCount));
    if (kind === 'pdf' || kind === 'voice') paths.push(`${path}/original`);
  }
  return paths;
}

function documentPaths({ id, pageCount, isPdf }) {
  const path = `/documents/${id}`;
  return [...pagePaths(path, pageCount), ...(isPdf ? [`${path}/original`] : [])];
}

async function parentsPaths(read) {
  return [
    ...['/notes', '/codes', '/proposals/decided', '/documents'],
    ...(await inboxPaths(read)),
    ...(await read('/documents')).flatMap(documentPaths),
    ...(await read('/trips')).map(({ id }) => `/trips/${id}`),
  ];
}

const EVERYONES_PATHS = [
  '/snapshot',
  '/devices',
  '/messages',
  '/private/messages',
  '/private/reminders',
];

async function readAll(person, paths) {
  const answers = {};
  for (const path of paths) answers[path] = await person.unlocked.get(path);
  return answers;
}

/** All that the demo family holds: only these two have anything in their private spaces. */
export async function readEverything({ parent, child }) {
  const paths = [...EVERYONES_PATHS, ...(await parentsPaths(parent.unlocked.get))];
  return { parent: await readAll(parent, paths), child: await readAll(child, EVERYONES_PATHS) };
}
