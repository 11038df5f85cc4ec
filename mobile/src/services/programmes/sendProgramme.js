import { convertDraftToPayload } from '../../domain/programmes/programmeDraft';
import { queueMessage } from '../chat/outbox';
import { saveProgrammeDraft } from './programmeDrafts';

/** `draft` must have no violations. It is saved first, because an unedited copy has no row yet. */
export const sendProgramme = async (context, { draft, connectionId, note }) => {
    await saveProgrammeDraft(context, draft);
    await queueMessage(context, {
        connectionId,
        kind: 'programme',
        body: note,
        payload: convertDraftToPayload(draft),
    });
};
