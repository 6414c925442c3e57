import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { catchUp } from '@/stores/live-updates';

import { openPrivateSpace } from '../chat/steps';
import { openItem, receiveLetter } from '../inbox/steps';
import { NARROW, openApp, resize, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, tap, type } from '../support/user';

function unfoldAndFold() {
  resize({ width: 673, height: 841 });
  resize(WIDE);
  resize(NARROW);
}

async function openAsParent(section) {
  const { parent } = await createFamily();
  await openApp(parent);
  await openSection(section);
}

async function openLetter() {
  const { parent } = await createFamily();
  await receiveLetter(parent);
  await openApp(parent);
  await openItem(/You · 09:00/);
  await screen.findByText('Reject');
}

test('a half-edited event survives a fold', async () => {
  await openAsParent('Today');
  await tap('Add an event');
  await type('Title', 'Ju');

  unfoldAndFold();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ju');
});

test('a half-edited card survives a fold', async () => {
  await openLetter();
  await tap('Edit');
  await type('Title', 'Castle mus');

  unfoldAndFold();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Castle mus');
});

test('the child chosen on a card survives a fold', async () => {
  await openLetter();
  await tap('Masha', 'checkbox');

  unfoldAndFold();

  expect(screen.getByRole('checkbox', { name: 'Masha' })).toBeChecked();
});

test('an open sheet survives a fold', async () => {
  await openAsParent('Inbox');
  await tap('Add a letter');

  unfoldAndFold();

  expect(screen.getByRole('button', { name: /Paste text/ })).toBeVisible();
});

test('a chat draft survives a fold', async () => {
  await openAsParent('Assistant');
  await type('Message', 'When is');

  unfoldAndFold();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('When is');
});

test('the week survives a fold', async () => {
  await openAsParent('Week');
  await tap('Next week');

  unfoldAndFold();

  expect(screen.getByRole('heading', { name: /^11–17 Jan/ })).toBeVisible();
});

test('the child filter survives a fold', async () => {
  await openAsParent('Week');
  await tap('Leo', 'tab');

  unfoldAndFold();

  expect(screen.getByRole('tab', { name: 'Leo' })).toBeSelected();
});

test('a fold does not lock', async () => {
  await openAsParent('Today');
  await openPrivateSpace();

  unfoldAndFold();

  expect(screen.getByRole('button', { name: 'Lock now' })).toBeVisible();
});

test('a fold fetches nothing', async () => {
  await openLetter();
  await catchUp();
  const request = jest.spyOn(axios, 'request');

  unfoldAndFold();
  await screen.findByText('Reject');

  expect(request).not.toHaveBeenCalled();
});
