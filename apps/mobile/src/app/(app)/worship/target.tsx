export { TargetScreen as default } from '../../../features/targets/target-screen';
