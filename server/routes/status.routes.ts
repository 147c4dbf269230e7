import type { Routes } from './http/api';

export const statusRoutes: Routes = () => undefined;
