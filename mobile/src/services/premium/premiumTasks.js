import { runOnEachResume } from '../appEvents';
import { refreshEntitlement } from './entitlement';

export const startPremiumTasks = (context) => runOnEachResume(context, refreshEntitlement);
