import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { getWeightEntry, listLatestWeightEntries } from '../database/weightEntries';
import { loadWeightTrend } from '../services/review/weight';
import { addDays } from '../utils/dates';
import { useToday } from './useClock';
import { useServiceQuery } from './useService';
import { useSheet } from './useSheet';

const useWeightQuery = (keyParts, loadData) =>
    useServiceQuery(['profile', 'weight', ...keyParts], loadData, {
        placeholderData: keepPreviousData,
    });

export const useLatestWeightEntries = (limit) =>
    useWeightQuery(['latest', limit], ({ database }) => listLatestWeightEntries(database, limit));

export const useWeightEntry = (date) =>
    useWeightQuery(['entry', date], ({ database }) => getWeightEntry(database, date));

export const useWeightTrend = (dayCount) => {
    const today = useToday();
    return useWeightQuery(['trend', today, dayCount], (context) =>
        loadWeightTrend(context, addDays(today, 1 - dayCount), today),
    );
};

/** Render a `WeightSheet` with `sheetProps`, and with `sheetKey`, which resets it on each opening. */
export const useWeightSheet = () => {
    const sheet = useSheet();
    const [{ sheetKey, editedEntry }, setState] = useState({ sheetKey: 0, editedEntry: null });
    const openSheet = (entry) => {
        setState({ sheetKey: sheetKey + 1, editedEntry: entry });
        sheet.open();
    };
    return {
        addEntry: () => openSheet(null),
        editEntry: openSheet,
        sheetKey,
        sheetProps: { ...sheet.props, editedEntry },
    };
};
