import { TransitionPresets } from '@react-navigation/stack';

import ExercisesScreen from '../../screens/member/ExercisesScreen';
import ProgrammeCompleteScreen from '../../screens/member/ProgrammeCompleteScreen';
import ProgrammeScreen from '../../screens/member/ProgrammeScreen';
import WorkoutHistoryScreen from '../../screens/member/WorkoutHistoryScreen';
import WorkoutLogEditScreen from '../../screens/member/WorkoutLogEditScreen';
import WorkoutLogScreen from '../../screens/member/WorkoutLogScreen';
import WorkoutSessionScreen from '../../screens/member/WorkoutSessionScreen';
import WorkoutSummaryScreen from '../../screens/member/WorkoutSummaryScreen';

const MODAL_OPTIONS = TransitionPresets.ModalSlideFromBottomIOS;

export const TRAINING_ROUTES = [
    { name: 'Programme', component: ProgrammeScreen },
    { name: 'ProgrammeComplete', component: ProgrammeCompleteScreen },
    { name: 'WorkoutSession', component: WorkoutSessionScreen, options: MODAL_OPTIONS },
    { name: 'WorkoutSummary', component: WorkoutSummaryScreen, options: MODAL_OPTIONS },
    { name: 'WorkoutHistory', component: WorkoutHistoryScreen },
    { name: 'WorkoutLog', component: WorkoutLogScreen },
    { name: 'WorkoutLogEdit', component: WorkoutLogEditScreen },
    { name: 'Exercises', component: ExercisesScreen },
];
