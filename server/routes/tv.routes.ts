import type { Routes } from './http/api';

export const tvRoutes: Routes = () => undefined;
