import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/renderApp';
import { PROGRAMME, listSavedPayloads, renderTrainerProgrammes } from './support';

let context;

beforeEach(async () => {
    ({ context } = await renderTrainerProgrammes());
    await pressControl('Options for Spring block');
});

test('a duplicate is edited independently of its source', async () => {
    await pressControl('Duplicate');

    await pressControl(/^Spring block \(copy\)/);
    await pressControl('Add a week');

    expect(await listSavedPayloads(context)).toEqual([
        { ...PROGRAMME, title: 'Spring block (copy)', weeks: 4 },
        PROGRAMME,
    ]);
});

test('Undo restores a deleted programme', async () => {
    await pressControl('Delete');
    await screen.findByText('Build it once, use it again');
    expect(await listSavedPayloads(context)).toEqual([]);

    await pressControl('Undo');

    expect(await screen.findByText('3 weeks · 2 workouts')).toBeOnTheScreen();
    expect(await listSavedPayloads(context)).toEqual([PROGRAMME]);
});
