import type { Routes } from './http/api';

export const mailRoutes: Routes = () => undefined;
