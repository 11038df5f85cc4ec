import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import ClientScreen from '../screens/trainer/ClientScreen';
import TrainerProfileEditScreen from '../screens/trainer/TrainerProfileEditScreen';
import { useTrainerProfile } from '../src/hooks/useTrainerProfile';
import { CHAT_ROUTES } from './routes/chatRoutes';
import { PROGRAMME_ROUTES } from './routes/programmeRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import { STACK_OPTIONS, Stack, renderRoutes } from './stack';
import TrainerTabs from './TrainerTabs';

const ROUTES = [
    { name: 'Tabs', component: TrainerTabs },
    { name: 'Client', component: ClientScreen, getId: ({ params }) => params.connectionId },
    { name: 'TrainerProfileEdit', component: TrainerProfileEditScreen },
    ...CHAT_ROUTES,
    ...PROGRAMME_ROUTES,
    ...SETTINGS_ROUTES,
];

const TrainerStack = () => {
    const { data: profile, isFetched } = useTrainerProfile();

    // Only the first sign-in on a phone waits. Later launches start from the stored profile.
    if (!profile && !isFetched) {
        return (
            <Screen>
                <Skeleton />
            </Screen>
        );
    }

    return (
        <Stack.Navigator
            initialRouteName={profile?.status === 'incomplete' ? 'TrainerProfileEdit' : 'Tabs'}
            screenOptions={STACK_OPTIONS}
        >
            {renderRoutes(ROUTES)}
        </Stack.Navigator>
    );
};

export default TrainerStack;
