import { storeRingBatches } from '../../dev/sampleData/ringHistory';
import { TODAY, createMemberContext } from '../support/context';
import { createDayBatch } from '../support/ringData';

/** A context at `time` on TODAY, with the batch `contents` stored. */
export const createContextWithDay = async (contents, time = '23:59') => {
    const context = await createMemberContext({ isoTime: `${TODAY}T${time}:00Z` });
    await storeRingBatches(context, [createDayBatch(TODAY, contents)]);
    return context;
};
