import type { Routes } from '../http/server';
import { contactRoutes, noteRoutes } from './record-routes';

export const familyRoutes: Routes = (server, context) => {
  contactRoutes(server, context);
  noteRoutes(server, context);
};
