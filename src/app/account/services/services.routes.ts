import type { Routes } from '@angular/router';

/** Mounted at `/account`, for signed-in customers: `connections/:id`, `services/:id`. */
export const servicesRoutes: Routes = [];
