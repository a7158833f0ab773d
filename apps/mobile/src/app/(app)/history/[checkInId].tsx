export { CheckInDetailScreen as default } from '../../../features/attendance/check-in-detail-screen';
