const ESM_PACKAGES = ['supercluster', 'kdbush', '@hyunbinseo'];

function createProject(platform) {
  const [ignorePattern, ...otherPatterns] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/jest/environment.mjs',
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    transformIgnorePatterns: [ignorePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`), ...otherPatterns],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
