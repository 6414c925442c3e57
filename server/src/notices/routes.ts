import type { Routes } from '../http/server';

export const noticeRoutes: Routes = () => {};
