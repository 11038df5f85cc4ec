import PairRingScreen from '../screens/member/PairRingScreen';
import { useAppContext } from '../src/hooks/useAppContext';
import { usePreference } from '../src/hooks/usePreference';
import MemberTabs from './MemberTabs';
import OnboardingStack from './OnboardingStack';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import { STACK_OPTIONS, Stack, renderRoutes } from './stack';

const ROUTES = [
    { name: 'Tabs', component: MemberTabs },
    { name: 'Onboarding', component: OnboardingStack },
    { name: 'PairRing', component: PairRingScreen },
    ...SETTINGS_ROUTES,
];

const MemberStack = () => {
    const { accountId } = useAppContext();
    const isOnboarded = usePreference('onboardedAccountIds').includes(accountId);

    return (
        <Stack.Navigator
            initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
            screenOptions={STACK_OPTIONS}
        >
            {renderRoutes(ROUTES)}
        </Stack.Navigator>
    );
};

export default MemberStack;
