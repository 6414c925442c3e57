import type { Routes } from '../http/server';

export const inboxRoutes: Routes = () => {};
