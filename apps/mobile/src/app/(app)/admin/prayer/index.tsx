export { AdminPrayerScreen as default } from '../../../../features/prayer/admin-prayer-screen';
