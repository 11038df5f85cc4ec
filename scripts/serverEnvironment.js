import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const BACKEND_DIRECTORY = join(import.meta.dirname, '..', 'backend');

const PYTHON_PATH = join(
    BACKEND_DIRECTORY,
    process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

/** Returns the interpreter of the server's environment, or exits if that is not installed. */
export const requirePython = () => {
    if (spawnSync(PYTHON_PATH, ['-c', 'import aiosmtpd, uvicorn']).status !== 0) {
        console.error("The server's packages are missing: run `poetry -C backend install`.");
        process.exit(1);
    }
    return PYTHON_PATH;
};

/** Runs `python -m` in backend/ and returns its exit code. */
export const runPythonModule = (moduleArguments) =>
    spawnSync(requirePython(), ['-m', ...moduleArguments], {
        cwd: BACKEND_DIRECTORY,
        stdio: 'inherit',
    }).status ?? 1;
