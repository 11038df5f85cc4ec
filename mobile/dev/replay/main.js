import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { parseReplayFile } from './replayFile';
import { replaySyncs } from './replaySyncs';

const replayFile = async (filePath) => {
    if (!filePath) {
        throw new Error('Usage: npm run -s replay -- FILE');
    }
    // npm sets INIT_CWD to the directory in which the command was typed.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
    const { days, failures } = await replaySyncs(parseReplayFile(new TextDecoder().decode(bytes)));
    console.log(JSON.stringify(days, null, 2));
    for (const { syncedAt, errorCode } of failures) {
        console.error(`Sync at ${syncedAt} failed with ${errorCode}`);
        process.exitCode = 1;
    }
};

replayFile(process.argv[2]).catch((error) => {
    console.error(`replay: ${error.message}`);
    process.exitCode = 1;
});
