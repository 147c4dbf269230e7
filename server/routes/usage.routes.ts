import type { Routes } from './http/api';

export const usageRoutes: Routes = () => undefined;
