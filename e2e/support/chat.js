import { randomUUID } from 'node:crypto';

import { callApi, connectAccounts, createTrainer } from './trainers.js';

/** Signs in a new member who has an active connection with a new trainer. */
export const createConversation = async (
    app,
    { isPremium = true, trainerName = 'Maya Okafor' } = {},
) => {
    const memberSession = await app.signIn({ isPremium });
    const trainerSession = await createTrainer(app, trainerName);
    const connection = await connectAccounts(app, memberSession, trainerSession);
    return { connection, memberSession, trainerSession };
};

/** Sends text messages through the API, as another device would. */
export const postMessages = async (app, connection, { token }, bodies) => {
    for (const body of bodies) {
        await callApi(app, 'POST', `/connections/${connection.id}/messages`, {
            data: { clientId: randomUUID(), kind: 'text', body },
            token,
        });
    }
};

export const sendText = async (app, text) => {
    await app.enterText('Message', text);
    await app.pressControl('Send');
};
