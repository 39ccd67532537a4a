// Few phones are set to UTC, where mistakes with time zones do not show.
process.env.TZ = 'America/Los_Angeles';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so requests reach the real server through Node.
      '^axios$': '<rootDir>/../../node_modules/axios/dist/node/axios.cjs',
      // Tests make their videos with it, and it has no entry for React Native.
      '^mediabunny$': '<rootDir>/../../node_modules/mediabunny/dist/bundles/mediabunny.node.cjs',
    },
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 120_000,
  maxWorkers: 2,
  forceExit: true,
};
