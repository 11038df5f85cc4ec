import { SUMMARY_CATEGORIES } from '../../../src/domain/weeklySummary';
import { Refusal } from './refusal';

const VERIFIED_PROFILE = {
    photoUrl: null,
    specialties: ['strength'],
    languages: ['en'],
    priceNote: 'From $90 a month',
    isAcceptingClients: true,
    rating: null,
    ratingCount: 0,
    bio: 'Strength training for busy people.',
    certification: { issuer: 'NSCA', number: '7241', expiresOn: '2030-12-31' },
    hasCertificateFile: true,
    status: 'verified',
    rejectionReason: null,
};

/** Every trainer account has a verified profile, until `updateTrainer` changes it. */
const addTrainerRecords = (server) => {
    const changesById = {};
    server.directoryPageSize = 20;

    server.getTrainer = (id) => {
        const { displayName } = server.accounts.find((account) => account.id === id);
        return { ...VERIFIED_PROFILE, ...changesById[id], id, displayName };
    };

    server.updateTrainer = (id, changes) => {
        changesById[id] = { ...changesById[id], ...changes };
        return server.getTrainer(id);
    };

    server.addTrainer = (displayName, changes) =>
        server.updateTrainer(
            server.createSession({ role: 'trainer', displayName }).account.id,
            changes,
        );
};

const addSummaryRecords = (server) => {
    let summaries = [];

    server.listSummaries = (connection) =>
        summaries
            .filter(({ connectionId }) => connectionId === connection.id)
            .sort((first, second) => second.weekStart.localeCompare(first.weekStart));

    const deleteUnsharedCategories = (connection) => {
        for (const summary of server.listSummaries(connection)) {
            SUMMARY_CATEGORIES.filter((category) => !connection.sharing[category]).forEach(
                (category) => delete summary[category],
            );
        }
        summaries = summaries.filter((summary) =>
            SUMMARY_CATEGORIES.some((category) => summary[category]),
        );
    };

    server.saveSummary = (connection, weekStart, fields) => {
        const stored = server
            .listSummaries(connection)
            .find((summary) => summary.weekStart === weekStart);
        const updatedAt = new Date(server.clock.getTime()).toISOString();
        summaries = [
            ...summaries.filter((summary) => summary !== stored),
            { ...stored, ...fields, connectionId: connection.id, weekStart, updatedAt },
        ];
        deleteUnsharedCategories(connection);
        server.publishEvent(connection, { type: 'summary' });
    };

    const { updateConnection } = server;
    server.updateConnection = (connection, changes) => {
        updateConnection(connection, changes);
        deleteUnsharedCategories(connection);
    };
};

const createDirectoryRoutes = (server) => {
    const findAcceptedConnection = (account, id) =>
        server
            .listConnections(account)
            .find(({ trainerId, acceptedAt }) => trainerId === id && acceptedAt);

    const describeTrainer = ({ account, params }) => {
        const { certification, hasCertificateFile, rejectionReason, status, ...fields } =
            server.getTrainer(params.trainer_id);
        const connection = findAcceptedConnection(account, fields.id);
        const isVerified = status === 'verified';
        return {
            ...fields,
            isVerified,
            certification: isVerified
                ? { issuer: certification.issuer, expiresOn: certification.expiresOn }
                : null,
            ownRating: connection?.rating ?? null,
            canRate: Boolean(connection),
        };
    };

    return {
        'GET /trainers': ({ account, query: { search, specialty, language, cursor } }) => {
            const matches = server.accounts
                .filter(({ id, role }) => role === 'trainer' && !server.isBlocked(id, account.id))
                .map(({ id }) => server.getTrainer(id))
                .filter(
                    (trainer) =>
                        trainer.status === 'verified' &&
                        trainer.displayName.toLowerCase().includes(search.toLowerCase()) &&
                        (!specialty || trainer.specialties.includes(specialty)) &&
                        (!language || trainer.languages.includes(language)),
                )
                .map(
                    ({
                        bio,
                        certification,
                        hasCertificateFile,
                        rejectionReason,
                        status,
                        ...fields
                    }) => fields,
                );
            const startIndex = Number(cursor ?? 0);
            const endIndex = startIndex + server.directoryPageSize;
            return {
                items: matches.slice(startIndex, endIndex),
                nextCursor: endIndex < matches.length ? String(endIndex) : null,
            };
        },
        'GET /trainers/{trainer_id}': describeTrainer,
        'PUT /trainers/{trainer_id}/rating': ({ account, params, body }) => {
            findAcceptedConnection(account, params.trainer_id).rating = body.stars;
            return describeTrainer({ account, params });
        },
    };
};

const createProfileRoutes = (server) => ({
    'GET /trainer-profile': ({ account }) => server.getTrainer(account.id),
    'PUT /trainer-profile': ({ account, body }) => {
        const { certification, hasCertificateFile, status } = server.getTrainer(account.id);
        const isStillVerified =
            status === 'verified' &&
            body.displayName === account.displayName &&
            JSON.stringify(body.certification) === JSON.stringify(certification);
        const unverifiedStatus = hasCertificateFile ? 'pending' : 'incomplete';
        account.displayName = body.displayName;
        return server.updateTrainer(account.id, {
            ...body,
            status: isStillVerified ? status : unverifiedStatus,
            rejectionReason: null,
        });
    },
    'PUT /trainer-profile/photo': ({ account: { id } }) =>
        server.updateTrainer(id, { photoUrl: `/trainers/${id}/photos/photo.jpg` }),
    'DELETE /trainer-profile/photo': ({ account }) =>
        server.updateTrainer(account.id, { photoUrl: null }),
    'PUT /trainer-profile/certificate': ({ account }) =>
        server.updateTrainer(account.id, { hasCertificateFile: true, status: 'pending' }),
});

const createSummaryRoutes = (server) => ({
    'GET /summaries': ({ account }) =>
        server
            .listConnections(account)
            .flatMap((connection) => server.listSummaries(connection).slice(0, 3)),
    'GET /summaries/{connection_id}': ({ account, params }) =>
        server.listSummaries(server.requireConnection(account, params.connection_id)),
    'PUT /summaries/{connection_id}/{week_start}': ({ account, params, body }) => {
        const connection = server.requireConnection(account, params.connection_id);
        if (connection.state !== 'active') {
            throw new Refusal(409, 'connection_not_active');
        }
        server.saveSummary(connection, params.week_start, body);
    },
});

/** Needs the connection records of `createChatRoutes`. */
export const createCoachingRoutes = (server) => {
    addTrainerRecords(server);
    addSummaryRecords(server);
    return {
        ...createDirectoryRoutes(server),
        ...createProfileRoutes(server),
        ...createSummaryRoutes(server),
    };
};
