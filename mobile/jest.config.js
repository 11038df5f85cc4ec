const UNTRANSPILED_PACKAGES = [
    '@?react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'd3-',
    'internmap',
    'uuid',
];

const createProject = (platform, testDirectory) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.js`],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
});

module.exports = {
    projects: [createProject('ios', 'test'), createProject('android', 'test/acceptance')],
    // React Native loads its components lazily, so a file's first render also transpiles them.
    testTimeout: 120000,
};
