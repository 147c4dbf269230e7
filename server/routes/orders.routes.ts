import type { Routes } from './http/api';

export const ordersRoutes: Routes = () => undefined;
