import type { Routes } from './http/api';

export const billingRoutes: Routes = () => undefined;
