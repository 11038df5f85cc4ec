// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

export const i18n = createInstance();

i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    // The default initialises in a timer, which does not fire during an Android background task.
    initAsync: false,
    interpolation: { escapeValue: false },
});
