import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { listWorkoutLogs } from '../database/workoutLogs';
import { loadEnrollmentSummary } from '../services/training/enrollments';
import { loadExerciseHistory, loadLogDetail } from '../services/training/history';
import { loadTrainingOverview } from '../services/training/schedule';
import { useToday } from './useClock';
import { useServiceMutation, useServiceQuery } from './useService';
import { useSheet } from './useSheet';

export const useTrainingOverview = () => {
    const today = useToday();
    return useServiceQuery(['training', 'overview', today], (context) =>
        loadTrainingOverview(context, today),
    );
};

/** `month` is 'YYYY-MM'. */
export const useMonthLogs = (month) =>
    useServiceQuery(['training', 'logs', month], ({ database }) =>
        listWorkoutLogs(database, `${month}-01`, `${month}-31`),
    );

export const useLogDetail = (logId) =>
    useServiceQuery(['training', 'log', logId], (context) => loadLogDetail(context, logId));

export const useExerciseHistory = (exerciseId) =>
    useServiceQuery(['training', 'exercise', exerciseId], (context) =>
        loadExerciseHistory(context, exerciseId),
    );

export const useEnrollmentSummary = (enrollmentId) =>
    useServiceQuery(['training', 'enrollment', enrollmentId], (context) =>
        loadEnrollmentSummary(context, enrollmentId),
    );

export const useTrainingMutation = (service, options) =>
    useServiceMutation(service, { errorNamespace: 'training', ...options });

/** Returns a function that calls `startService` and then opens the workout. */
export const useStartWorkout = (startService) => {
    const navigation = useNavigation();
    return useTrainingMutation(startService, {
        onSuccess: () => navigation.navigate('WorkoutSession'),
    }).mutate;
};

/** Usage: `<ExerciseSheet {...sheet.props} />` and `sheet.open({exerciseId, name})`. */
export const useExerciseSheet = () => {
    const sheet = useSheet();
    const [exercise, setExercise] = useState({});
    const open = ({ exerciseId, name }) => {
        setExercise({ exerciseId, name });
        sheet.open();
    };
    return { open, props: { ...sheet.props, ...exercise } };
};
