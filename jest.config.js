const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/bench', '<rootDir>/build']
};

// These packages ship source that must be compiled.
const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  'nativewind',
  '@gorhom',
  'yoga-layout'
];

function phone(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,

    // One project for both, as each project compiles React Native afresh.
    testMatch: ['<rootDir>/tests/{phone,layout}/*.test.jsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/standIns.js'],
    transform: { ...transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts'
    }
  };
}

const rules = {
  ...shared,
  displayName: 'rules',
  testMatch: ['<rootDir>/tests/rules/*.test.js'],
  setupFiles: ['<rootDir>/tests/rules/seed.js'],
  transform: {
    '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }]
  }
};

module.exports = { testTimeout: 120_000, projects: [rules, phone('ios'), phone('android')] };
