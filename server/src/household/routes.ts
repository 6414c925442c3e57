import type { Routes } from '../http/server';

export const householdRoutes: Routes = () => {};
