import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import { STACK_OPTIONS, Stack, renderRoutes } from './stack';

const ROUTES = [...SETTINGS_ROUTES];

const TrainerStack = () => (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderRoutes(ROUTES)}</Stack.Navigator>
);

export default TrainerStack;
