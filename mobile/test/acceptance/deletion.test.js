import { screen } from '@testing-library/react-native';

import { getPairedRing } from '../../src/database/ring';
import { TODAY, createPairedContext } from '../support/context';
import { pressControl, renderApp } from '../support/renderApp';
import { createNightBatch } from '../support/ringData';

test('11: after "Delete local data", Today shows empty states and the ring is unpaired', async () => {
    const { adapters, sessionStore } = await createPairedContext({
        batches: [createNightBatch(TODAY)],
    });
    await renderApp(adapters);
    await screen.findByLabelText('Sleep, 8 h 00 m');
    await pressControl('Settings');
    await pressControl(/Delete local data/);

    await pressControl('Delete everything on this phone');

    expect(await screen.findAllByLabelText(/, Pair your ring$/)).toHaveLength(4);
    expect(await getPairedRing(sessionStore.getState().accountContext.database)).toBeNull();
});
