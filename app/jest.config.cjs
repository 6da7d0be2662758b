const projectFor = (platform, tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  // Metro finds a picture by its density, and Jest does not.
  moduleNameMapper: { '/markers/(\\w+)\\.png$': '<rootDir>/assets/markers/$1@3x.png' },
  testMatch: [`<rootDir>/test/${tests}.test.js`],
});

module.exports = {
  // Every module is compiled anew for a platform, so iOS runs only the code that differs on it.
  projects: [projectFor('android', '*'), projectFor('ios', '{device,nativeMap}')],
  testTimeout: 120000,
};
