import { getChatStore } from '../../stores/chatStore';
import { reportError } from '../crashReports';

/** Runs `task(context)` for a caller that cannot show a failure. The next sync repeats its work. */
export const runChatTask = (context, task) =>
    task(context).catch((error) => {
        getChatStore(context).setState({ isRetryDue: true });
        reportError(context, error);
    });
