import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, runInAct } from '../support/renderApp';

export const openTrainTab = async ({ adapters }) => {
    await renderApp(adapters);
    const tabLabel = await screen.findByText('Train');
    await runInAct(() => fireEvent.press(tabLabel));
};
