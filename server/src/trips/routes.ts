import type { Routes } from '../http/server';

export const tripRoutes: Routes = () => {};
