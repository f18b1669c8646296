// Inherited by the worker processes.
process.env.TZ = 'Asia/Tokyo';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/testing'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@testing/(.*)$': '<rootDir>/testing/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // These packages publish ES modules or untranspiled JSX.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@shopify/flash-list|standard-navigation|markdown-it-cjk-friendly|get-east-asian-width))',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming the app.
  testTimeout: 120_000,
  // Each file loads its own copy of the app, and V8 collects the old copies late. A worker would
  // reach 2 GB, which takes longer to free than the 500 ms that Jest allows it for exiting.
  workerIdleMemoryLimit: '512MB',
};
