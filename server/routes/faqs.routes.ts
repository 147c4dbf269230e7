import type { Routes } from './http/api';

export const faqsRoutes: Routes = () => undefined;
