export { UsageScreen as default } from '../../../features/admin/usage-screen';
