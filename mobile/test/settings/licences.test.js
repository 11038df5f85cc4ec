import { collectLicences } from '../../dev/licences';
import LICENCES from '../../src/content/licences.json';

test('licences.json is current: run `npm run generate:licences` after changing a dependency', () => {
    expect(LICENCES).toEqual(collectLicences());
});
