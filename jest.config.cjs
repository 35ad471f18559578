// Jest 29 cannot read this package's map of exports.
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  moduleNameMapper,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testEnvironment: '<rootDir>/tests/support/phone/phoneEnvironment.cjs',
  setupFilesAfterEnv: ['<rootDir>/tests/support/phone/phoneSetup.js'],
});

const plain = (folder) => ({
  displayName: folder,
  testEnvironment: 'node',
  moduleNameMapper,
  roots: [`<rootDir>/tests/${folder}`],
  transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    plain('unit'),
    plain('backend'),
    plain('bundles'),
    plain('toolchain'),
    phone('ios'),
    phone('android'),
  ],
};
