import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../../src/db/connect';
import { events } from '../../src/db/tables/events';
import { notices } from '../../src/db/tables/notices';
import { noticeJobs } from '../../src/notices/jobs';
import { addEvent } from '../calendar/steps';
import { context, controls, createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { BRIEF_TIME, ofKind, runJobAt } from './steps';

const log = pino({ level: 'silent' });
const briefsTo = (person) => ofKind('brief', controls.pushesTo(person.id));

async function familyDueABrief() {
  const family = await createFamily();
  const event = await addEvent(family.parent, { date: '2027-01-08' });
  controls.setClock(BRIEF_TIME);
  return { ...family, event };
}

/** Runs the job as another server would, on connections of its own. */
async function runInOtherProcess(overrides = {}) {
  const { pool, db } = connect(context.pool.options.connectionString, log);
  const job = noticeJobs.find(({ name }) => name === 'send-briefs');
  await job.run({ ...context, db, log, ...overrides }, {}).finally(() => pool.end());
}

test('a job that runs twice sends one brief', async () => {
  const { parent } = await familyDueABrief();

  await controls.runJob('send-briefs');
  await runJobAt(controls, '2027-01-08T07:45:00Z');

  expect(briefsTo(parent)).toHaveLength(1);
});

test('processes that run the job together send one brief', async () => {
  const { parent } = await familyDueABrief();

  await Promise.all([runInOtherProcess(), runInOtherProcess(), runInOtherProcess()]);

  expect(briefsTo(parent)).toHaveLength(1);
});

test("one household's damaged event stops no other's brief", async () => {
  const { event } = await familyDueABrief();
  const { parent } = await familyDueABrief();
  await context.db
    .update(events)
    .set({ sealed: Buffer.alloc(40) })
    .where(eq(events.id, event.id));
  onTestFinished(async () => void (await context.db.delete(events).where(eq(events.id, event.id))));

  await runInOtherProcess();

  expect(briefsTo(parent)).toHaveLength(1);
});

test("a send that fails is made by the next minute's job", async () => {
  const { parent } = await familyDueABrief();
  await runInOtherProcess({ push: { send: () => Promise.reject(new Error('No answer')) } });

  await runJobAt(controls, '2027-01-08T07:31:00Z', 'send-reminders');

  expect(briefsTo(parent)).toHaveLength(1);
});

test("one member's failed send holds up nobody else's", async () => {
  const { parent, driver } = await familyDueABrief();
  const send = (memberId, payload) =>
    memberId === parent.id
      ? Promise.reject(new Error('No answer'))
      : context.push.send(memberId, payload);

  await runInOtherProcess({ push: { send } });

  expect(briefsTo(driver)).toHaveLength(1);
});

test('a process that is cut off while sending loses nothing', async () => {
  const { parent } = await familyDueABrief();
  const send = () =>
    context.pool.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'`);
  await expect(runInOtherProcess({ push: { send } })).rejects.toThrow();

  await controls.runJob('send-reminders');

  expect(briefsTo(parent)).toHaveLength(1);
});

test('a brief that could not be sent in the morning is not sent at night', async () => {
  const { parent } = await familyDueABrief();
  await runInOtherProcess({ push: { send: () => Promise.reject(new Error('No answer')) } });

  await runJobAt(controls, '2027-01-08T22:00:00Z', 'send-reminders');

  expect(briefsTo(parent)).toEqual([]);
});

test('a send nudges a registered phone over its socket', async () => {
  const { parent, householdId } = await familyDueABrief();
  await parent.put('/push-token', { token: parent.credentials.deviceId });
  const socket = await openSocket(parent);

  await controls.runJob('send-briefs');

  expect(await socket.frames()).toEqual([{ type: 'household.changed', id: householdId }]);
});

test("a phone cannot register another's token", async () => {
  const { parent, child } = await createFamily();

  const response = await parent.request('PUT', '/push-token', {
    token: child.credentials.deviceId,
  });

  expect(response.body.code).toBe('invalidInput');
});

test('an old brief is erased from the database', async () => {
  const { householdId } = await familyDueABrief();
  await controls.runJob('send-briefs');

  await runJobAt(controls, '2027-01-11T03:20:00Z', 'forget-stale-notices');

  expect(await context.db.$count(notices, eq(notices.householdId, householdId))).toBe(0);
});
