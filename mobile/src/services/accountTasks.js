import { combineSubscriptions, runOnEachResume } from './appEvents';
import { renewSession } from './authentication';
import { startChatTasks } from './chat/chatTasks';
import { reportError } from './crashReports';
import { startNoticeTasks } from './notices/noticeTasks';
import { startPremiumTasks } from './premium/premiumTasks';
import { startRingSyncTasks } from './ringSyncTasks';
import { startSharingTasks } from './sharing/sharingTasks';
import { startTrainingTasks } from './training/trainingTasks';

const refetchQueries = ({ queryClient }) =>
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });

const startResumeTasks = (context) =>
    combineSubscriptions([
        runOnEachResume(context, refetchQueries),
        runOnEachResume(context, renewSession),
    ]);

/** Another app may still read a shared file after the share sheet closes, so it stays until now. */
const deleteTemporaryFiles = (context) =>
    context.adapters.files.deleteFiles().catch((error) => reportError(context, error));

const COMMON_TASKS = [startResumeTasks, startNoticeTasks, startChatTasks];

/** Each task takes the account context and returns the function that stops it. */
const TASKS_BY_ROLE = {
    member: [
        startRingSyncTasks,
        ...COMMON_TASKS,
        startPremiumTasks,
        startSharingTasks,
        startTrainingTasks,
    ],
    trainer: COMMON_TASKS,
};

/** Starts the work that runs while an account is signed in. Returns the function that stops it. */
export const startAccountTasks = (context) => {
    deleteTemporaryFiles(context);
    return combineSubscriptions(TASKS_BY_ROLE[context.role].map((startTask) => startTask(context)));
};
