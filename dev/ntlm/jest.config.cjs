const { projects, testTimeout } = require('../../jest.config.js');

module.exports = {
  ...projects.find(project => project.displayName === 'server'),
  displayName: 'ntlm',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/ntlm/*.test.ts'],
  testTimeout,
};
