import { parseDecimal, parseInteger } from '../../src/utils/numberInput';

test.each(['72.5', '72,5', ' 72,50 '])('parseDecimal reads %j as 72.5', (text) => {
    expect(parseDecimal(text)).toBe(72.5);
});

test.each(['', '1,000', '7e1', '-5', '72.5.1', '7 2'])('parseDecimal rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNaN();
});

test.each(['10000', '10,000', '10.000', '10 000', '10\u202f000', " 10'000 "])(
    'parseInteger reads %j as 10000',
    (text) => {
        expect(parseInteger(text)).toBe(10000);
    },
);

test.each(['', '10,5', '10k', '1,00,0'])('parseInteger rejects %j', (text) => {
    expect(parseInteger(text)).toBeNaN();
});
