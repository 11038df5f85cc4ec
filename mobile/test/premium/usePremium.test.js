import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import Button from '../../components/Button';
import { PREMIUM_ROUTES } from '../../navigation/routes/premiumRoutes';
import { STACK_OPTIONS, Stack, renderRoutes } from '../../navigation/stack';
import { PRODUCT_IDS } from '../../src/domain/premium';
import { AppContext } from '../../src/hooks/useAppContext';
import { usePremium } from '../../src/hooks/usePremium';
import { i18n } from '../../src/i18n';
import { purchasePremium } from '../../src/services/premium/purchases';
import { createMemberContext, createTrainerContext } from '../support/context';
import { pressControl } from '../support/renderApp';

const GatedScreen = ({ action }) => {
    const { isPremium, requirePremium, openOffer } = usePremium();

    return (
        <>
            <Button
                title={isPremium ? 'Unlocked' : 'Locked'}
                onPress={() => requirePremium('messaging', action)}
            />
            <Button title="Open offer" onPress={() => openOffer('mealPlans')} />
        </>
    );
};

/** Returns the mock of the gated action. */
const renderGate = (context) => {
    const action = jest.fn();
    render(
        <AppContext value={context}>
            <I18nextProvider i18n={i18n}>
                <QueryClientProvider client={context.queryClient}>
                    <NavigationContainer>
                        <Stack.Navigator screenOptions={STACK_OPTIONS}>
                            <Stack.Screen name="Gated">
                                {() => <GatedScreen action={action} />}
                            </Stack.Screen>
                            {renderRoutes(PREMIUM_ROUTES)}
                        </Stack.Navigator>
                    </NavigationContainer>
                </QueryClientProvider>
            </I18nextProvider>
        </AppContext>,
    );
    return action;
};

test('runs the action at once for a premium member who is offline', async () => {
    const context = await createMemberContext();
    await purchasePremium(context, PRODUCT_IDS.year);
    context.adapters.deviceStore.setState({ isOnline: false });
    const action = renderGate(context);

    await pressControl('Unlocked');

    expect(action).toHaveBeenCalledTimes(1);
});

test('runs the action at once for a trainer', async () => {
    const action = renderGate(await createTrainerContext());

    await pressControl('Unlocked');

    expect(action).toHaveBeenCalledTimes(1);
});

test('opens the offer for the feature instead of running the action of a free member', async () => {
    const action = renderGate(await createMemberContext());

    await pressControl('Locked');

    expect(await screen.findByText('Message your trainer with Premium')).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
});

test.each([/^Subscribe/, 'Restore'])(
    'returns and runs the action once after %s',
    async (buttonName) => {
        const context = await createMemberContext();
        await context.adapters.billing.purchase({ productId: PRODUCT_IDS.year });
        const action = renderGate(context);
        await pressControl('Locked');

        await pressControl(buttonName);

        expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
        expect(action).toHaveBeenCalledTimes(1);
    },
);

test('discards the action when the member closes the offer', async () => {
    const action = renderGate(await createMemberContext());
    await pressControl('Locked');
    await pressControl('Close');

    await pressControl('Open offer');
    await pressControl(/^Subscribe/);

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
});

test('replaces a stale premium entitlement when the offer opens after a 403', async () => {
    const context = await createMemberContext();
    await purchasePremium(context, PRODUCT_IDS.year);
    context.adapters.server.grantPremium(context.accountId, { premium: false });
    renderGate(context);

    await pressControl('Open offer');
    await pressControl('Close');

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
});
