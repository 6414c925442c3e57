import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { completionOf, startLoopbackModel } from '../../../dev/server/testing/loopback-model';
import { askModel } from '../../src/model/gateway';
import { createHostedModel } from '../../src/model/hosted-model';
import { modelSettingsSchema } from '../../src/model/settings';
import { context, createFamily } from '../support/server';

const PICTURE = Buffer.from('a picture');
const RECORDING = { bytes: Buffer.from('a recording'), mediaType: 'audio/mp4' };

const see = (model, signal) => model.transcribePicture(PICTURE, signal);
const hear = (model, signal) => model.transcribeSpeech(RECORDING, signal);

let api;
let parent;

beforeEach(async () => {
  api = await startLoopbackModel();
  api.willReply(completionOf('{"text":"Trip on 14 May","isLegible":true}'));
  ({ parent } = await createFamily());
});

afterEach(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await api.close();
});

function ask(call, settings = {}) {
  const given = {
    AI_BASE_URL: api.baseUrl,
    AI_MODEL: 'reader',
    AI_API_KEY: 'our-key',
    ...settings,
  };
  const model = createHostedModel(modelSettingsSchema.parse(given));
  return askModel({ ...context, model }, parent.id, call);
}

test("a picture's words come back as text", async () => {
  expect(await ask(see)).toBe('Trip on 14 May');
});

test('a picture travels inside the request', async () => {
  await ask(see);

  expect(JSON.parse(api.requests[0].body).messages[1].content).toMatchObject([
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,YSBwaWN0dXJl' } },
  ]);
});

test('the provider is asked not to store the request', async () => {
  await ask(see);

  expect(JSON.parse(api.requests[0].body)).toMatchObject({ model: 'reader', store: false });
});

test("another program's OPENAI_ variables are not sent", async () => {
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
    vi.stubEnv(`OPENAI_${name}`, 'not-ours');
  }
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-api-key: not-ours');

  await ask(see);

  expect(JSON.stringify(api.requests[0].headers)).not.toContain('not-ours');
});

test.each([
  ['a refusal', 'modelRefused', completionOf(null, { message: { content: null, refusal: 'No' } })],
  ['a filtered answer', 'modelRefused', completionOf('', { finish_reason: 'content_filter' })],
  ['a cut-off answer', 'modelCutOff', completionOf('{"text":"Tri', { finish_reason: 'length' })],
  ['status 429', 'modelBusy', { status: 429, body: { error: { code: 'rate_limit_exceeded' } } }],
  ['status 401', 'modelFailed', { status: 401, body: { error: { code: 'invalid_api_key' } } }],
  ['an answer that is not JSON', 'modelFailed', completionOf('Here is the text:')],
  ['an answer of the wrong shape', 'modelFailed', completionOf('{"words":[]}')],
  ['a body that is not JSON', 'modelFailed', { body: '<html>' }],
  ['a body with no choices', 'modelFailed', { body: { choices: [] } }],
  ['an illegible picture', 'unreadablePhoto', completionOf('{"text":"Tr","isLegible":false}')],
])('%s ends as %s', async (_name, code, reply) => {
  api.willReply(reply);

  await expect(ask(see)).rejects.toMatchObject({ code });
});

test('a failed call is not repeated behind the consent check', async () => {
  api.willReply({ status: 500, body: {} });

  await ask(see).catch(() => undefined);

  expect(api.requests).toHaveLength(1);
});

test('a stalled body ends as modelTimedOut after two minutes', async () => {
  api.willReply({ body: '{"choices":[', stalls: true });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const answer = ask(see);
  await api.nextRequest();

  vi.advanceTimersByTime(120_000);

  await expect(answer).rejects.toMatchObject({ code: 'modelTimedOut' });
});

test('withdrawing consent ends a call that is under way', async () => {
  api.willReply({ body: '{"choices":[', stalls: true });
  const outcome = ask(see).catch((error) => error.code);
  await api.nextRequest();

  await parent.put('/consent', { agreed: false });

  expect(await outcome).toBe('needsConsent');
});

test('a recording is not sent when no speech model is set', async () => {
  await expect(ask(hear)).rejects.toMatchObject({ code: 'cannotHear' });
});

test("a recording's words come back as text", async () => {
  api.willReply({ body: { text: 'Swimming is at five' } });

  expect(await ask(hear, { AI_SPEECH_MODEL: 'ears' })).toBe('Swimming is at five');
});

test("a recording's file name tells its format", async () => {
  api.willReply({ body: { text: '' } });

  await ask(hear, { AI_SPEECH_MODEL: 'ears' });

  expect(api.requests[0].body).toContain('filename="voice-note.mp4"');
});

test("a speech address of its own never gets the other's key", async ({ onTestFinished }) => {
  const speech = await startLoopbackModel();
  onTestFinished(() => speech.close());
  speech.willReply({ body: { text: '' } });

  await ask(hear, { AI_SPEECH_MODEL: 'ears', AI_SPEECH_BASE_URL: speech.baseUrl });

  expect(speech.requests).toMatchObject([
    { path: '/v1/audio/transcriptions', headers: { authorization: 'Bearer none' } },
  ]);
});
