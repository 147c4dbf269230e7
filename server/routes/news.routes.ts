import type { Routes } from './http/api';

export const newsRoutes: Routes = () => undefined;
