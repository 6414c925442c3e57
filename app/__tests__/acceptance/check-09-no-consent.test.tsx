import { screen } from '@testing-library/react-native';

import { say } from '../chat/steps';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';

async function sendWithoutConsent() {
  await openApp((await createFamily({ consent: false })).parent);
  await openSection('Assistant');
  await say('What is on today?');
  await screen.findByRole('heading', { name: 'Turn on the assistant?' });
}

test('a message without consent meets the prompt with no call to the model', async () => {
  await sendWithoutConsent();

  await server.controls.runQueuedJobs();

  expect(await server.controls.modelCalls()).toEqual([]);
});

test('"Not now" keeps the draft', async () => {
  await sendWithoutConsent();

  await tap('Not now');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What is on today?');
});

test('"Agree" sends the message that was waiting', async () => {
  await sendWithoutConsent();

  await tap('Agree');

  expect(await screen.findByText('Nothing is in the calendar for Thu 7 Jan 2027.')).toBeVisible();
});
