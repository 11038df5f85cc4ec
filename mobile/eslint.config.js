const reactNativeConfig = require('@react-native/eslint-config/flat');

const RELEASE_FILES = ['{App,index,registerApp}.js', '{components,navigation,screens,src}/**/*.js'];

const DEV_IMPORTS = {
    group: ['**/dev/**', '**/test/**', '**/bench/**'],
    message: 'Release code must not import from dev/, test/ or bench/.',
};

const NATIVE_IMPORTS = {
    group: [
        '@dr.pogodin/react-native-fs',
        '@notifee/*',
        '@op-engineering/*',
        '@react-native-async-storage/*',
        '@react-native-community/netinfo',
        '@react-native-firebase/*',
        'react-native-background-fetch',
        'react-native-ble-plx',
        'react-native-get-random-values',
        'react-native-iap',
        'react-native-image-picker',
        'react-native-keychain',
        'react-native-share',
    ],
    message: 'Only src/adapters imports native-only libraries.',
};

const REACT_IMPORTS = {
    regex: '^(react|react-native|react-i18next)$|/(components|hooks|navigation|screens)/',
    message: 'This layer runs in background tasks, without a component tree.',
};

const IO_IMPORTS = {
    regex: '/(adapters|api|database|ring|services|stores)/',
    message: 'src/domain holds pure rules and imports nothing with I/O.',
};

const restrictImports = (files, patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const HERMES_MESSAGE = 'Hermes lacks this API, although Node and browsers have it.';

module.exports = [
    { ignores: ['android/', 'ios/', '**/*.d.ts'] },
    ...reactNativeConfig,
    {
        languageOptions: { globals: { globalThis: 'readonly', TextEncoder: 'readonly' } },
        rules: {
            'no-undef': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        },
    },
    {
        files: ['{bench,dev,test}/**/*.js'],
        languageOptions: {
            globals: { Buffer: 'readonly', performance: 'readonly', TextDecoder: 'readonly' },
        },
    },
    {
        files: ['dev/browser/**/*.js'],
        languageOptions: { globals: { localStorage: 'readonly', matchMedia: 'readonly' } },
    },
    {
        files: ['test/**/*.js'],
        languageOptions: {
            globals: { afterEach: 'readonly', expect: 'readonly', jest: 'readonly' },
        },
    },
    { files: ['src/ring/colmi/**', 'dev/random.js'], rules: { 'no-bitwise': 'off' } },
    restrictImports(RELEASE_FILES, [DEV_IMPORTS, NATIVE_IMPORTS]),
    restrictImports(['src/adapters/**'], [DEV_IMPORTS]),
    restrictImports(
        ['src/{api,database,ring,services,stores}/**/*.js'],
        [DEV_IMPORTS, NATIVE_IMPORTS, REACT_IMPORTS],
    ),
    restrictImports(['src/domain/**'], [DEV_IMPORTS, NATIVE_IMPORTS, REACT_IMPORTS, IO_IMPORTS]),
    {
        files: RELEASE_FILES,
        rules: {
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                ...['Buffer', 'structuredClone', 'TextDecoder'].map((name) => ({
                    name,
                    message: HERMES_MESSAGE,
                })),
            ],
            'no-restricted-properties': [
                'error',
                ...[
                    { property: 'toSorted' },
                    { property: 'randomUUID' },
                    { property: 'formatToParts' },
                    { object: 'Object', property: 'groupBy' },
                    { object: 'Map', property: 'groupBy' },
                    { object: 'Array', property: 'fromAsync' },
                    { object: 'Uint8Array', property: 'fromBase64' },
                    { object: 'AbortSignal' },
                    {
                        object: 'Intl',
                        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
                    },
                ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
            ],
        },
    },
];
