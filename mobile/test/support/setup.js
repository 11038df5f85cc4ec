import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';

// React Navigation and react-native-modal cause these, and their animations end outside act().
const LIBRARY_WARNING_PATTERN =
    /^(InteractionManager has been deprecated|An update to (Animated\(|StackView|BottomTabView))/;

for (const level of ['warn', 'error']) {
    const printMessage = console[level];
    console[level] = (...parts) =>
        LIBRARY_WARNING_PATTERN.test(format(...parts)) || printMessage(...parts);
}

configure({ asyncUtilTimeout: 15000 });

afterEach(runCleanups);
