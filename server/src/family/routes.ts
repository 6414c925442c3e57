import type { Routes } from '../http/server';
import { inviteRoutes } from './invite-routes';
import { memberRoutes } from './member-routes';
import { contactRoutes, noteRoutes } from './record-routes';

export const familyRoutes: Routes = (server, context) => {
  memberRoutes(server, context);
  inviteRoutes(server, context);
  contactRoutes(server, context);
  noteRoutes(server, context);
};
