import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getDirectoryPage, getTrainer } from '../api/trainers';
import { useAppContext } from './useAppContext';
import { useServiceQuery } from './useService';

/** A trainer whose rating changes between two requests can be on two pages. */
const listUniqueTrainers = ({ pages }) => [
    ...new Map(
        pages.flatMap(({ items }) => items).map((trainer) => [trainer.id, trainer]),
    ).values(),
];

/** `filters` has `search`, `specialty` and `language`. `data` is the trainers loaded so far. */
export const useDirectory = (filters) => {
    const { api } = useAppContext();
    return useInfiniteQuery({
        queryKey: ['trainers', 'directory', filters],
        queryFn: ({ pageParam }) => getDirectoryPage(api, { ...filters, cursor: pageParam }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
        select: listUniqueTrainers,
    });
};

export const useTrainer = (trainerId) =>
    useServiceQuery(['trainers', 'detail', trainerId], ({ api }) => getTrainer(api, trainerId));
