import type { Routes } from '../http/server';

export const familyRoutes: Routes = () => {};
