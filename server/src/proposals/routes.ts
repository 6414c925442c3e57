import type { Routes } from '../http/server';

export const proposalRoutes: Routes = () => {};
