import { assertIsStaff } from './features/access/access-policy.ts';
import {
  registerAdminAnalyticsRoutes,
  registerAnalyticsRoutes,
} from './features/analytics/analytics-routes.ts';
import { registerAdminAreaRoutes, registerStaffAreaRoutes } from './features/areas/area-routes.ts';
import { registerAuthRoutes } from './features/auth/auth-routes.ts';
import { registerCheckInRoutes } from './features/check-ins/check-in-routes.ts';
import { registerAdminCourseRoutes, registerStaffCourseRoutes } from './features/courses/course-routes.ts';
import { registerCredentialRoutes } from './features/credentials/credential-routes.ts';
import { registerExcuseRoutes, registerStaffExcuseRoutes } from './features/excuses/excuse-routes.ts';
import { registerHealthRoutes } from './features/health/health-routes.ts';
import { registerImportRoutes } from './features/imports/import-routes.ts';
import { registerOutcomeRoutes, registerStaffOutcomeRoutes } from './features/outcomes/outcome-routes.ts';
import {
  registerAdminPrayerSettingsRoutes,
  registerPrayerSettingsRoutes,
} from './features/prayer-settings/prayer-settings-routes.ts';
import { registerPrivacyRoutes } from './features/privacy/privacy-routes.ts';
import { registerProfileRoutes } from './features/profile/profile-routes.ts';
import { registerReportRoutes } from './features/reports/report-routes.ts';
import { registerReviewRoutes } from './features/reviews/review-routes.ts';
import { registerLinkRoutes } from './features/roster-links/link-routes.ts';
import { registerRosterRoutes } from './features/roster/roster-routes.ts';
import { registerRunRoutes } from './features/runs/run-routes.ts';
import {
  registerAdminScheduleRoutes,
  registerStaffScheduleRoutes,
} from './features/schedules/schedule-routes.ts';
import { registerSessionRoutes, registerStaffSessionRoutes } from './features/sessions/session-routes.ts';
import { registerSyncRoutes } from './features/sync/sync-routes.ts';
import { registerTasbihRoutes } from './features/tasbih/tasbih-routes.ts';
import { registerTermRoutes } from './features/terms/term-routes.ts';
import { registerUserRoutes } from './features/users/user-routes.ts';
import { requireAdministrator } from './http/authentication.ts';
import type { HttpServer } from './http/schema-validation.ts';
import type { ServerContext } from './server-context.ts';

const USER_ROUTE_MODULES = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerCredentialRoutes,
  registerProfileRoutes,
  registerPrivacyRoutes,
  registerSessionRoutes,
  registerCheckInRoutes,
  registerOutcomeRoutes,
  registerExcuseRoutes,
  registerSyncRoutes,
  registerTasbihRoutes,
  registerRunRoutes,
  registerPrayerSettingsRoutes,
  registerAnalyticsRoutes,
];

/** Mounted under both /admin and /lecturer. Their services apply the access policy. */
const STAFF_ROUTE_MODULES = [
  registerStaffAreaRoutes,
  registerStaffSessionRoutes,
  registerReviewRoutes,
  registerStaffCourseRoutes,
  registerStaffScheduleRoutes,
  registerStaffOutcomeRoutes,
  registerStaffExcuseRoutes,
  registerLinkRoutes,
  registerReportRoutes,
];

const ADMIN_ROUTE_MODULES = [
  ...STAFF_ROUTE_MODULES,
  registerAdminAreaRoutes,
  registerUserRoutes,
  registerTermRoutes,
  registerRosterRoutes,
  registerAdminCourseRoutes,
  registerAdminScheduleRoutes,
  registerImportRoutes,
  registerAdminPrayerSettingsRoutes,
  registerAdminAnalyticsRoutes,
];

export async function registerRoutes(server: HttpServer, context: ServerContext): Promise<void> {
  for (const registerModule of USER_ROUTE_MODULES) registerModule(server, context);

  await server.register(
    async (scope: HttpServer) => {
      scope.addHook('onRequest', (request) => assertIsStaff(context.database, request.actor));
      for (const registerModule of STAFF_ROUTE_MODULES) registerModule(scope, context);
    },
    { prefix: '/lecturer' },
  );

  await server.register(
    async (scope: HttpServer) => {
      scope.addHook('onRequest', requireAdministrator);
      for (const registerModule of ADMIN_ROUTE_MODULES) registerModule(scope, context);
    },
    { prefix: '/admin' },
  );
}
