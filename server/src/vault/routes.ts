import type { Routes } from '../http/server';

export const vaultRoutes: Routes = () => {};
