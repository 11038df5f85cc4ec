import { fromKilograms, getWeightUnit } from '../domain/units';
import { i18n } from '../i18n';
import { formatNumber } from './format';

export const formatWeightUnit = (units) => i18n.t(`common.units.${getWeightUnit(units)}`);

/** The [value, unit] pair of a computed weight, to one decimal and without a sign. */
export const splitTrendWeight = (weightKg, units) => [
    formatNumber(fromKilograms(Math.abs(weightKg), units), 1),
    formatWeightUnit(units),
];

export const formatTrendWeight = (weightKg, units) => splitTrendWeight(weightKg, units).join(' ');
