import { screen, waitFor } from '@testing-library/react-native';

import { createMemberContext } from '../support/context';
import { pressControl, renderApp, runInAct } from '../support/renderApp';

// The preset's mock unmounts the content at once, while iOS waits for the native dismissal.
jest.unmock('react-native/Libraries/Modal/Modal');

const selectDarkAppearance = async () => {
    const { adapters, preferencesStore } = await createMemberContext();
    await renderApp(adapters);
    await pressControl('Settings');
    await pressControl(/Appearance/);
    await pressControl(/Dark/, 'radio');
    return preferencesStore;
};

const findDismissingModal = () =>
    waitFor(() => {
        const modal = screen.UNSAFE_getByType('RCTModalHostView');
        expect(modal.props.visible).toBe(false);
        return modal;
    });

test("a sheet's action waits until iOS has dismissed the modal", async () => {
    const preferencesStore = await selectDarkAppearance();
    const modal = await findDismissingModal();
    expect(preferencesStore.getState().appearance).toBe('system');

    await runInAct(modal.props.onDismiss);

    expect(preferencesStore.getState().appearance).toBe('dark');
});

test('a closing sheet ignores taps', async () => {
    const preferencesStore = await selectDarkAppearance();

    await pressControl(/Light/, 'radio');
    await runInAct((await findDismissingModal()).props.onDismiss);

    expect(preferencesStore.getState().appearance).toBe('dark');
});
