import type { Routes } from '../http/server';

export const calendarRoutes: Routes = () => {};
