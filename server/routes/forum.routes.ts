import type { Routes } from './http/api';

export const forumRoutes: Routes = () => undefined;
