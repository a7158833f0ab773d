import { registerAreaRoutes } from './features/areas/area-routes.ts';
import { registerAuthRoutes } from './features/auth/auth-routes.ts';
import { registerCheckInRoutes } from './features/check-ins/check-in-routes.ts';
import { registerHealthRoutes } from './features/health/health-routes.ts';
import {
  registerAdminPrayerSettingsRoutes,
  registerPrayerSettingsRoutes,
} from './features/prayer-settings/prayer-settings-routes.ts';
import { registerProfileRoutes } from './features/profile/profile-routes.ts';
import { registerReviewRoutes } from './features/reviews/review-routes.ts';
import { registerRunRoutes } from './features/runs/run-routes.ts';
import { registerSessionRoutes, registerStaffSessionRoutes } from './features/sessions/session-routes.ts';
import { registerSyncRoutes } from './features/sync/sync-routes.ts';
import { registerTasbihRoutes } from './features/tasbih/tasbih-routes.ts';
import { registerUserRoutes } from './features/users/user-routes.ts';
import { requireAdministrator } from './http/authentication.ts';
import type { HttpServer } from './http/schema-validation.ts';
import type { ServerContext } from './server-context.ts';

export async function registerRoutes(server: HttpServer, context: ServerContext): Promise<void> {
  registerHealthRoutes(server, context);
  registerAuthRoutes(server, context);
  registerProfileRoutes(server, context);
  registerSessionRoutes(server, context);
  registerCheckInRoutes(server, context);
  registerSyncRoutes(server, context);
  registerTasbihRoutes(server, context);
  registerRunRoutes(server, context);
  registerPrayerSettingsRoutes(server, context);

  await server.register(
    async (adminScope: HttpServer) => {
      adminScope.addHook('onRequest', requireAdministrator);
      registerAreaRoutes(adminScope, context);
      registerStaffSessionRoutes(adminScope, context);
      registerReviewRoutes(adminScope, context);
      registerUserRoutes(adminScope, context);
      registerAdminPrayerSettingsRoutes(adminScope, context);
    },
    { prefix: '/admin' },
  );
}
