import { getWeightText, isSetValid, parseSet } from '../../src/domain/training/setInput';

const createSet = (fields) => ({
    weightText: '60',
    weightUnits: 'metric',
    amountText: '8',
    amountUnit: 'reps',
    ...fields,
});

test.each([
    [{ weightText: '62,5' }, { weightKg: 62.5 }],
    [{ weightText: ' 62.5 ' }, { weightKg: 62.5 }],
    [{ weightText: '' }, { weightKg: null }],
    [{ weightText: '0' }, { weightKg: null }],
    [{ weightText: '135', weightUnits: 'imperial' }, { weightKg: 61.235 }],
    [{ weightText: '137.8', weightUnits: 'imperial', loggedWeightKg: 62.5 }, { weightKg: 62.5 }],
    [
        { amountText: '2,5', amountUnit: 'minutes' },
        { seconds: 150, reps: null },
    ],
])('parses %j as %j', (fields, expectedValues) => {
    expect(isSetValid(createSet(fields))).toBe(true);
    expect(parseSet(createSet(fields))).toMatchObject(expectedValues);
});

test.each([
    { weightText: '601' },
    { weightText: '-5' },
    { weightText: '1,000' },
    { weightText: '1e2' },
    { amountText: '' },
    { amountText: '0' },
    { amountText: '8.5' },
    { amountText: '1001' },
    { amountText: '361', amountUnit: 'minutes' },
])('rejects %j', (fields) => {
    expect(isSetValid(createSet(fields))).toBe(false);
});

test('shows a weight typed in kilograms in pounds', () => {
    expect(getWeightText(createSet({ weightText: '62,5' }), 'imperial')).toBe('137.8');
});
