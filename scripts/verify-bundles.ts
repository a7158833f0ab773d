// Builds the Android and iOS release bundles and native projects, without either SDK, and checks what they contain.
import { verifyBundle, verifyHttpsRequirement } from './bundle/bundle-checks.ts';
import { verifyNativeProjects } from './bundle/native-project-checks.ts';

verifyHttpsRequirement();
await verifyNativeProjects();
verifyBundle('android');
verifyBundle('ios');
