export { RecordingScreen as default } from '../../../features/run-recording/recording-screen';
