const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'gifted-charts-core',
  'kysely',
  'adhan',
  'p-limit',
  'yocto-queue',
  '@tabby_ai',
  'fraction.js',
];

// Screens format dates in the phone's time zone.
process.env.TZ = 'Asia/Jakarta';

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{src,native}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // With an empty cache, a file's first test transforms the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
