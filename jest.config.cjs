const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
});

const plain = (folder) => ({
  displayName: folder,
  testEnvironment: 'node',
  roots: [`<rootDir>/tests/${folder}`],
  transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    plain('unit'),
    plain('backend'),
    plain('bundles'),
    phone('ios', ['<rootDir>/tests/phone/*.test.js']),
    phone('android', ['<rootDir>/tests/phone/*.test.js']),
  ],
};
