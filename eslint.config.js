import js from '@eslint/js';
import globals from 'globals';

export default [
    // mobile/ has its own configuration.
    { ignores: ['backend/', 'build/', 'mobile/'] },
    js.configs.recommended,
    { languageOptions: { globals: globals.node } },
    { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
];
