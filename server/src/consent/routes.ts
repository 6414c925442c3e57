import type { Routes } from '../http/server';

export const consentRoutes: Routes = () => {};
