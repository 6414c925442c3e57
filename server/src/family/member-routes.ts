import { childLoginSchema } from '@pencilled/core/accounts';
import { idParams, nothingSchema } from '@pencilled/core/fields';
import {
  handOverSchema,
  nameAndColourEditSchema,
  profileEditSchema,
  roleChangeSchema,
} from '@pencilled/core/members';

import { endChildLogin, listChildLogins, signOutChild } from '../accounts/child-logins';
import type { Routes } from '../http/server';
import { deleteHousehold, removeMember } from './leaving';
import { editProfile, saveChild } from './profiles';
import { changeRole, handOverHousehold } from './roles';

export const memberRoutes: Routes = (server, context) => {
  server.put('/profile', {
    config: { action: 'useOwnAccount' },
    schema: { body: nameAndColourEditSchema, response: { 200: nothingSchema } },
    handler: ({ member, body }) => editProfile(context, member, member.id, body),
  });

  server.put('/children/:id', {
    config: { action: 'manageFamily' },
    schema: { params: idParams, body: profileEditSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => saveChild(context, member, params.id, body),
  });

  server.delete('/children/:id/devices', {
    config: { action: 'manageFamily', needsUnlock: true },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: ({ member, params }) => signOutChild(context, member, params.id),
  });

  server.get('/children/:id/logins', {
    config: { action: 'manageFamily' },
    schema: { params: idParams, response: { 200: childLoginSchema.array() } },
    handler: ({ member, params }) => listChildLogins(context, member, params.id),
  });

  server.delete('/logins/:id', {
    config: { action: 'manageFamily', needsUnlock: true },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: ({ member, params }) => endChildLogin(context, member, params.id),
  });

  server.put('/members/:id/profile', {
    config: { action: 'manageFamily' },
    schema: { params: idParams, body: nameAndColourEditSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => editProfile(context, member, params.id, body),
  });

  server.put('/members/:id/role', {
    config: { action: 'manageFamily', needsUnlock: true },
    schema: { params: idParams, body: roleChangeSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => changeRole(context, member, params.id, body.role),
  });

  server.delete('/members/:id', {
    config: { action: 'manageFamily', needsUnlock: true },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: ({ member, params }) => removeMember(context, member, params.id),
  });

  server.put('/household/owner', {
    config: { action: 'ownHousehold', needsUnlock: true },
    schema: { body: handOverSchema, response: { 200: nothingSchema } },
    handler: ({ member, body }) => handOverHousehold(context, member, body.ownerId),
  });

  server.delete('/household', {
    config: { action: 'ownHousehold', needsUnlock: true },
    schema: { response: { 200: nothingSchema } },
    handler: ({ member }) => deleteHousehold(context, member),
  });
};
