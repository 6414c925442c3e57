import {
  codeSignInSchema,
  credentialsSchema,
  deviceSchema,
  newHouseholdSchema,
  newLoginSchema,
  newRecoveryCodeSchema,
} from '@pencilled/core/accounts';
import { idParams, nothingSchema } from '@pencilled/core/fields';
import {
  invitationSchema,
  joiningSchema,
  redemptionSchema,
  typedCodeSchema,
} from '@pencilled/core/invites';

import { deleteAccount } from '../family/leaving';
import type { Routes } from '../http/server';
import { createHousehold } from './create-household';
import { listDevices, signOutDevice } from './devices';
import { describeInvite, joinByInvite, signInByChildCode } from './joining';
import { markRecoveryCodeSaved, renewRecoveryCode, signInByRecoveryCode } from './logins';

export const accountRoutes: Routes = (server, context) => {
  server.post('/households', {
    config: { action: 'public' },
    schema: { body: newHouseholdSchema, response: { 200: newLoginSchema } },
    handler: (request) => createHousehold(context, request.body),
  });

  server.post('/sign-in/invitation', {
    config: { action: 'public' },
    schema: { body: typedCodeSchema, response: { 200: invitationSchema } },
    handler: (request) => describeInvite(context, request.ip, request.body.code),
  });

  server.post('/sign-in/invite', {
    config: { action: 'public' },
    schema: { body: joiningSchema, response: { 200: newLoginSchema } },
    handler: (request) => joinByInvite(context, request.ip, request.body),
  });

  server.post('/sign-in/child', {
    config: { action: 'public' },
    schema: { body: redemptionSchema, response: { 200: newLoginSchema } },
    handler: (request) => signInByChildCode(context, request.ip, request.body),
  });

  server.post('/sign-in/recovery', {
    config: { action: 'public' },
    schema: { body: codeSignInSchema, response: { 200: credentialsSchema } },
    handler: (request) => signInByRecoveryCode(context, request.ip, request.body),
  });

  server.post('/recovery-code', {
    config: { action: 'useOwnAccount', needsUnlock: true },
    schema: { response: { 200: newRecoveryCodeSchema } },
    handler: (request) => renewRecoveryCode(context, request.member),
  });

  server.post('/recovery-code/saved', {
    config: { action: 'useOwnAccount' },
    schema: { body: newRecoveryCodeSchema, response: { 200: nothingSchema } },
    handler: (request) => markRecoveryCodeSaved(context, request.member, request.body),
  });

  server.get('/devices', {
    config: { action: 'useOwnAccount' },
    schema: { response: { 200: deviceSchema.array() } },
    handler: (request) => listDevices(context, request.member),
  });

  server.delete('/devices/:id', {
    config: { action: 'useOwnAccount' },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => signOutDevice(context, request.member, request.params.id),
  });

  server.delete('/account', {
    config: { action: 'useOwnAccount', needsUnlock: true },
    schema: { response: { 200: nothingSchema } },
    handler: (request) => deleteAccount(context, request.member),
  });
};
