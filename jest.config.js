// Must equal TIME_ZONE in test/clock.ts. Workers inherit it from this process.
process.env.TZ = 'Europe/Rome'

/** Packages that ship untranspiled source. Each entry matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'standard-navigation',
  'toastify-react-native',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the modules that it loads lazily.
  testTimeout: 120_000,
  // A worker's heap grows with each rendered-app file, which slows its tests and its exit.
  workerIdleMemoryLimit: '1GB',
}
