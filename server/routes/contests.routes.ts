import type { Routes } from './http/api';

export const contestsRoutes: Routes = () => undefined;
