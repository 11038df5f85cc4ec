import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const MOBILE_DIRECTORY = join(__dirname, '..');

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
const readLicenceText = (path) =>
    readFileSync(join(MOBILE_DIRECTORY, path), 'utf8')
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .join('\n\n');

const describePackage = (name) => {
    const directory = join('node_modules', name);
    const { license } = JSON.parse(readFileSync(join(MOBILE_DIRECTORY, directory, 'package.json')));
    const fileName = readdirSync(join(MOBILE_DIRECTORY, directory)).find((candidate) =>
        /^licen[cs]e/i.test(candidate),
    );
    return {
        name,
        licence: license,
        text: fileName
            ? readLicenceText(join(directory, fileName))
            : `${name} is published under the ${license} licence.`,
    };
};

/** The content of src/content/licences.json: bundled assets and the app's direct dependencies. */
export const collectLicences = () => [
    { name: 'Inter', licence: 'OFL-1.1', text: readLicenceText('assets/fonts/OFL.txt') },
    { name: 'Fluent Emoji', licence: 'MIT', text: readLicenceText('assets/food/LICENSE.txt') },
    {
        name: 'USDA nutrient data',
        licence: 'Public domain',
        text: 'USDA Agricultural Research Service, National Nutrient Database for Standard Reference, Release 28.',
    },
    ...Object.keys(dependencies).map(describePackage),
];
