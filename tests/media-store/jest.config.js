module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/media-store/*.test.js'],
  testTimeout: 60000,
};
