import type { Routes } from './http/api';

export const importsRoutes: Routes = () => undefined;
