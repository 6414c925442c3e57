import type { Routes } from '@pencilled/server/http/server';

export const billingRoutes: Routes = () => {};
