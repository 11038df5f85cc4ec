import { useCallback, useEffect, useRef, useState } from 'react';

import { combineSubscriptions } from '../services/appEvents';
import { saveDraft } from '../services/chat/connections';
import { runChatTask } from '../services/chat/runChatTask';
import { useAppContext } from './useAppContext';

const SAVE_DELAY_MS = 500;

/** The composer's text. It is saved after a pause in typing, on unmount and on leaving the app. */
export const useDraft = ({ id: connectionId, draft: storedDraft }) => {
    const context = useAppContext();
    const [draft, setDraft] = useState(storedDraft);
    const unsavedDraft = useRef(null);

    const flushDraft = useCallback(() => {
        const text = unsavedDraft.current;
        unsavedDraft.current = null;
        if (text !== null) {
            runChatTask(context, () => saveDraft(context, { connectionId, draft: text }));
        }
    }, [context, connectionId]);

    useEffect(() => {
        const timer = setTimeout(flushDraft, SAVE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [draft, flushDraft]);

    useEffect(
        () => combineSubscriptions([context.adapters.appState.subscribe(flushDraft), flushDraft]),
        [context, flushDraft],
    );

    const changeDraft = (text) => {
        unsavedDraft.current = text;
        setDraft(text);
    };

    return { draft, changeDraft, flushDraft };
};
