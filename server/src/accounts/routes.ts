import {
  codeSignInSchema,
  credentialsSchema,
  newHouseholdSchema,
  newLoginSchema,
} from '@pencilled/core/accounts';

import type { Routes } from '../http/server';
import { createHousehold } from './create-household';
import { signInByRecoveryCode } from './logins';

export const accountRoutes: Routes = (server, context) => {
  server.post('/households', {
    config: { action: 'public' },
    schema: { body: newHouseholdSchema, response: { 200: newLoginSchema } },
    handler: (request) => createHousehold(context, request.body),
  });

  server.post('/sign-in/recovery', {
    config: { action: 'public' },
    schema: { body: codeSignInSchema, response: { 200: credentialsSchema } },
    handler: (request) => signInByRecoveryCode(context, request.body),
  });
};
