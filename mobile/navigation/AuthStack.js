import CodeScreen from '../screens/CodeScreen';
import EmailScreen from '../screens/EmailScreen';
import LegalScreen from '../screens/LegalScreen';
import RegistrationScreen from '../screens/RegistrationScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { STACK_OPTIONS, Stack, renderRoutes } from './stack';

const SIGN_IN_ROUTES = [
    { name: 'Welcome', component: WelcomeScreen },
    { name: 'Email', component: EmailScreen },
    { name: 'Code', component: CodeScreen },
];

const REGISTRATION_ROUTES = [
    { name: 'Registration', component: RegistrationScreen },
    { name: 'Legal', component: LegalScreen },
];

const AuthStack = ({ isRegistering }) => (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {renderRoutes(isRegistering ? REGISTRATION_ROUTES : SIGN_IN_ROUTES)}
    </Stack.Navigator>
);

export default AuthStack;
