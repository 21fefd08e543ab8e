import { authRoutes } from './features/auth/routes.js';
import { avatarRoutes } from './features/avatar/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { profileRoutes } from './features/profile/routes.js';
import { roadmapRoutes } from './features/roadmap/routes.js';
import { supportRoutes } from './features/support/routes.js';
import type { Route } from './http/route.js';

export const routes: Route[] = [
    ...authRoutes,
    ...profileRoutes,
    ...avatarRoutes,
    ...roadmapRoutes,
    ...supportRoutes,
    ...healthRoutes,
];
