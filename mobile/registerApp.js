import { AppRegistry } from 'react-native';

import App from './App';
import { APP_NAME } from './src/config';

/** Registers everything that the native projects start. Both phone entry points call it. */
export const registerApp = (adapters) => {
    const Root = () => <App adapters={adapters} />;
    AppRegistry.registerComponent(APP_NAME, () => Root);
};
