import * as admin from '../features/admin/translations';
import * as areas from '../features/areas/translations';
import * as attendance from '../features/attendance/translations';
import * as auth from '../features/auth/translations';
import * as checkIn from '../features/check-in/translations';
import * as profile from '../features/profile/translations';
import * as reviews from '../features/reviews/translations';
import * as sessions from '../features/sessions/translations';
import * as users from '../features/users/translations';
import * as common from './common';
import * as errors from './errors';

/** One i18next namespace for each feature. */
export const TRANSLATIONS = {
  admin,
  areas,
  attendance,
  auth,
  checkIn,
  common,
  errors,
  profile,
  reviews,
  sessions,
  users,
};
