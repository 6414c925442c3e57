import { screen } from '@testing-library/react-native';

import { toPerson } from '../../../dev/test/support/people';
import { server } from '../support/server';
import { openSection, tap, type } from '../support/user';

export const RECOVERY_CODE = /^\w{4}(-\w{4}){4}$/;

export async function openMember(name) {
  await openSection('Family');
  await tap(new RegExp(`^${name}`));
}

export async function enterCode(label, code) {
  await type(label, code);
  await tap('Continue');
}

export async function textMatching(pattern) {
  return (await screen.findByText(pattern)).props.children;
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** The bar shows only once someone is signed in and set up. */
export function findBar() {
  return screen.findByRole('tab', { name: 'Week' });
}

export async function snapshotOn(device) {
  const credentials = JSON.parse(await device.secureStore.read('credentials'));
  return toPerson(server.send, { credentials }).snapshot();
}
