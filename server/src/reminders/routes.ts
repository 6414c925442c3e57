import type { Routes } from '../http/server';

export const reminderRoutes: Routes = () => {};
