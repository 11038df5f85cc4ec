import PairRingScreen from '../screens/member/PairRingScreen';
import { useAppContext } from '../src/hooks/useAppContext';
import { usePreference } from '../src/hooks/usePreference';
import MemberTabs from './MemberTabs';
import OnboardingStack from './OnboardingStack';
import { CHAT_ROUTES } from './routes/chatRoutes';
import { COACHING_ROUTES } from './routes/coachingRoutes';
import { MEAL_ROUTES } from './routes/mealRoutes';
import { PREMIUM_ROUTES } from './routes/premiumRoutes';
import { REVIEW_ROUTES } from './routes/reviewRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import { TRACKING_ROUTES } from './routes/trackingRoutes';
import { TRAINING_ROUTES } from './routes/trainingRoutes';
import { STACK_OPTIONS, Stack, renderRoutes } from './stack';

const ROUTES = [
    { name: 'Tabs', component: MemberTabs },
    { name: 'Onboarding', component: OnboardingStack },
    { name: 'PairRing', component: PairRingScreen },
    ...CHAT_ROUTES,
    ...COACHING_ROUTES,
    ...MEAL_ROUTES,
    ...PREMIUM_ROUTES,
    ...REVIEW_ROUTES,
    ...SETTINGS_ROUTES,
    ...TRACKING_ROUTES,
    ...TRAINING_ROUTES,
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
