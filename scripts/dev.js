import concurrently from 'concurrently';

import { BACKEND_DIRECTORY, requirePython, runPythonModule } from './serverEnvironment.js';

// Runs first, so that its error is the only output.
if (runPythonModule(['dev.check_database']) !== 0) {
    process.exit(1);
}

const { result } = concurrently(
    [
        { name: 'server', command: `"${requirePython()}" -m dev.main`, cwd: BACKEND_DIRECTORY },
        { name: 'metro', command: 'npm run --silent start --prefix mobile' },
        {
            name: 'preview',
            command: 'npm run --silent preview --prefix mobile',
            env: { VITE_API_URL: `http://127.0.0.1:${process.env.API_PORT ?? 8000}` },
        },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
    process.exitCode = 1;
});
