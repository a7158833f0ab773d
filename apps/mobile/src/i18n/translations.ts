import * as admin from '../features/admin/translations';
import * as areas from '../features/areas/translations';
import * as attendance from '../features/attendance/translations';
import * as auth from '../features/auth/translations';
import * as calculator from '../features/calculator/translations';
import * as checkIn from '../features/check-in/translations';
import * as courses from '../features/courses/translations';
import * as credentials from '../features/credentials/translations';
import * as dhikr from '../features/dhikr/translations';
import * as excuses from '../features/excuses/translations';
import * as imports from '../features/imports/translations';
import * as motorcycle from '../features/motorcycle/translations';
import * as outcomes from '../features/outcomes/translations';
import * as prayer from '../features/prayer/translations';
import * as privacy from '../features/privacy/translations';
import * as profile from '../features/profile/translations';
import * as ramadan from '../features/ramadan/translations';
import * as reminders from '../features/reminders/translations';
import * as reports from '../features/reports/translations';
import * as resistor from '../features/resistor/translations';
import * as reviews from '../features/reviews/translations';
import * as rosterLinks from '../features/roster-links/translations';
import * as roster from '../features/roster/translations';
import * as runRecording from '../features/run-recording/translations';
import * as runs from '../features/runs/translations';
import * as schedules from '../features/schedules/translations';
import * as sessions from '../features/sessions/translations';
import * as targets from '../features/targets/translations';
import * as tasbih from '../features/tasbih/translations';
import * as terms from '../features/terms/translations';
import * as tools from '../features/tools/translations';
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
  dhikr,
  tasbih,
  targets,
  runs,
  runRecording,
  tools,
  calculator,
  resistor,
  motorcycle,
  prayer,
  ramadan,
  reminders,
  imports,
  reports,
  credentials,
  privacy,
  outcomes,
  excuses,
  terms,
  roster,
  rosterLinks,
  courses,
  schedules,
  users,
};
