import { combineSubscriptions, runOnEachResume } from '../appEvents';
import { reportError } from '../crashReports';
import { refreshEntitlement } from './entitlement';
import { completePurchase, completeUnfinishedPurchases } from './purchases';

export const startPremiumTasks = (context) =>
    combineSubscriptions([
        // Renewals and approved pending payments arrive without a request.
        context.adapters.billing.subscribeToPurchases((purchase) =>
            completePurchase(context, purchase).catch((error) => reportError(context, error)),
        ),
        runOnEachResume(context, refreshEntitlement),
        runOnEachResume(context, completeUnfinishedPurchases),
    ]);
