export { RunMapScreen as default } from '../../../../features/runs/run-map-screen';
