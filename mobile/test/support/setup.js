import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';

configure({ asyncUtilTimeout: 15000 });

afterEach(runCleanups);
