import type { Routes } from '../http/server';

export const subscriptionRoutes: Routes = () => {};
