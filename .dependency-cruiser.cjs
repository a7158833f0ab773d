const DEVICE_LIBRARIES =
  'node_modules/(@op-engineering|@react-native-community|react-native-(maps|image-picker)|' +
  'expo-(crypto|file-system|haptics|image-picker|keep-awake|localization|location|notifications|secure-store|sharing|splash-screen|task-manager))/';
const TEST_FILES = '\\.test\\.tsx?$';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TEST_FILES, ...from }, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-runtime-cycle', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbidImport(
      'product-imports-no-stand-in',
      { path: '^(apps|packages)/[^/]+/(src|native)/|^apps/mobile/index' },
      { path: '^apps/(preview|[^/]+/(dev|test|bench))/' },
    ),
    forbidImport(
      'only-native-adapters-import-device-libraries',
      { path: '^apps/(mobile/src|preview)/' },
      { path: DEVICE_LIBRARIES },
    ),
    forbidImport(
      'only-the-entry-point-imports-native-adapters',
      { path: '^apps/(mobile/src|preview)/' },
      { path: '^apps/mobile/native/' },
    ),
    forbidImport(
      'shared-code-imports-no-feature',
      { path: '^apps/mobile/src/(api|database|device|sync|ui)/' },
      { path: '^apps/mobile/src/features/' },
    ),
    forbidImport('app-imports-no-server', { path: '^apps/mobile/(src|native)/' }, { path: '^apps/server/' }),
    forbidImport(
      'server-imports-no-app',
      { path: '^apps/server/(src|dev)/' },
      { path: '^apps/(mobile|preview)/' },
    ),
    forbidImport(
      'routes-call-services',
      { path: '^apps/server/.*-routes\\.ts$' },
      { path: '-repository\\.ts$' },
    ),
    forbidImport(
      'domain-imports-no-app',
      { path: '^packages/domain/' },
      { path: '^apps/|node_modules/(react|expo|kysely|fastify)' },
    ),
    forbidImport(
      'domain-imports-no-node-module',
      { path: '^packages/domain/src/' },
      { dependencyTypes: ['core'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|android|ios|test-results)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
