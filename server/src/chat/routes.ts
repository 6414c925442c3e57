import type { Routes } from '../http/server';

export const chatRoutes: Routes = () => {};
