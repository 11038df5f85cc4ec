import { roundPreservingSum } from '../../src/utils/math';

test('rounded shares add up to their total', () => {
    expect(roundPreservingSum({ light: 49.7, deep: 24.7, rem: 25.6 })).toEqual({
        light: 50,
        deep: 25,
        rem: 25,
    });
});
