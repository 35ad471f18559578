// Jest 29 cannot read this package's map of exports.
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  moduleNameMapper,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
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
    phone('ios', ['<rootDir>/tests/phone/*.test.js']),
    phone('android', ['<rootDir>/tests/phone/*.test.js']),
  ],
};
