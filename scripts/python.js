// Usage: node scripts/python.js MODULE [ARGUMENT...]

import { runPythonModule } from './serverEnvironment.js';

process.exitCode = runPythonModule(process.argv.slice(2));
