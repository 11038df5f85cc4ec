// Builds the JavaScript of both phone apps, which needs neither Xcode nor the Android SDK.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../mobile');
const OUTPUT_DIRECTORY = join(import.meta.dirname, '../build/bundles');
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];

const HERMESC_PATHS = {
    'darwin-arm64': 'osx-bin/hermesc',
    'darwin-x64': 'osx-bin/hermesc',
    'linux-x64': 'linux64-bin/hermesc',
    'win32-x64': 'win64-bin/hermesc.exe',
};

const runProgram = (program, programArguments) =>
    execFileSync(program, programArguments, {
        cwd: MOBILE_DIRECTORY,
        stdio: ['ignore', 'ignore', 'inherit'],
    });

const printFileSize = (path) =>
    console.log(`${relative('', path)}: ${(statSync(path).size / 1e6).toFixed(2)} MB`);

const buildBundle = ({ entryFile, platform, isDebug }) => {
    const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.${isDebug ? 'debug' : 'release'}.js`);
    runProgram(process.execPath, [
        'node_modules/react-native/cli.js',
        'bundle',
        `--entry-file=${entryFile}`,
        `--platform=${platform}`,
        `--dev=${isDebug}`,
        // Xcode and Gradle also pass unminified code to hermesc.
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${join(OUTPUT_DIRECTORY, `${platform}.assets`)}`,
    ]);
    printFileSize(bundlePath);
    return bundlePath;
};

const assertNoDevelopmentSources = (bundlePath) => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const developmentSources = sources
        .map((source) => relative(MOBILE_DIRECTORY, resolve(MOBILE_DIRECTORY, source)))
        .filter((source) => DEVELOPMENT_DIRECTORIES.includes(source.split(sep)[0]));
    if (developmentSources.length > 0) {
        throw new Error(
            `${bundlePath} contains development code: ${developmentSources.join(', ')}`,
        );
    }
};

const compileBytecode = (bundlePath) => {
    const host = `${process.platform}-${process.arch}`;
    if (!HERMESC_PATHS[host]) {
        console.log(`Skipped bytecode compilation: hermes-compiler has no binary for ${host}`);
        return;
    }
    const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
    const hermesc = join(
        MOBILE_DIRECTORY,
        'node_modules/hermes-compiler/hermesc',
        HERMESC_PATHS[host],
    );
    runProgram(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
    printFileSize(bytecodePath);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
    const bundlePath = buildBundle({ entryFile: 'index.js', platform, isDebug: false });
    assertNoDevelopmentSources(bundlePath);
    compileBytecode(bundlePath);
}
buildBundle({ entryFile: 'dev/phone/index.js', platform: 'android', isDebug: true });
