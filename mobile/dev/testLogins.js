import { v4 as createUuid } from 'uuid';

import { getProfile } from '../src/database/profile';
import { listTrainerProgrammes } from '../src/database/trainerProgrammes';
import { openAccountDatabase } from '../src/services/accountDatabase';
import { completeOnboarding } from '../src/services/profile';
import { pairRing } from '../src/services/ringPairing';
import {
    closeSession,
    createSessionApi,
    openSession,
    restoreSession,
} from '../src/services/session';
import { seedSampleHistory } from './sampleData';
import { createSampleProfile } from './sampleData/profile';
import { seedTrainerProgrammes } from './sampleData/trainerProgrammes';

/** The server's dev entry seeds the same addresses. A login without one gets a new account. */
export const TEST_LOGINS = [
    { label: 'New member', displayName: 'Robin Hale', role: 'member' },
    {
        label: 'Free member',
        email: 'alex@example.com',
        displayName: 'Alex Brandt',
        role: 'member',
        hasProfile: true,
        hasHistory: true,
    },
    {
        label: 'Premium member',
        email: 'sam@example.com',
        displayName: 'Sam Rivera',
        role: 'member',
        isPremium: true,
        hasProfile: true,
        hasHistory: true,
    },
    {
        label: 'Trainer',
        email: 'maya@example.com',
        displayName: 'Maya Okafor',
        role: 'trainer',
        hasProgrammes: true,
    },
];

const seedMember = async (context, login, simulatedRing) => {
    const profile = { ...createSampleProfile(context.adapters.clock), ...login.profile };
    await completeOnboarding(context, { profile, units: login.units ?? 'metric' });
    if (login.hasHistory) {
        await seedSampleHistory(context, login);
    }
    if (login.hasHistory && simulatedRing) {
        await pairRing(context, simulatedRing);
    }
};

const seedAccount = async (appContext, session, login, simulatedRing) => {
    const { id: accountId, role } = session.account;
    const database = await openAccountDatabase(appContext.adapters, accountId);
    const context = {
        ...appContext,
        accountId,
        role,
        database,
        api: createSessionApi(appContext, session),
    };
    if (login.hasProfile && !(await getProfile(database))) {
        await seedMember(context, login, simulatedRing);
    }
    if (login.hasProgrammes && (await listTrainerProgrammes(database)).length === 0) {
        await seedTrainerProgrammes(context);
    }
    database.close();
};

/** Signs in without a code. A login with history is paired with `simulatedRing`, if given. */
export const signInWithTestLogin = async (context, login, simulatedRing) => {
    const {
        email = `${createUuid().slice(0, 8)}@example.com`,
        displayName,
        role,
        isPremium,
    } = login;
    const { data: session } = await createSessionApi(context).post('/dev/sessions', {
        email,
        displayName,
        role,
        isPremium,
    });
    await restoreSession(context);
    await closeSession(context);
    if (login.hasProfile || login.hasProgrammes) {
        await seedAccount(context, session, login, simulatedRing);
    }
    await openSession(context, session);
    return session;
};
