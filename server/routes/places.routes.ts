import type { Routes } from './http/api';

export const placesRoutes: Routes = () => undefined;
