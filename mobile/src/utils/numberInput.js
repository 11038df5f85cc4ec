// At most two decimals, so that '1,000' is rejected and never read as 1.
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const INTEGER_PATTERN = /^(\d+|\d{1,3}([.,\s'’]\d{3})+)$/;

/** Accepts '72.5' and '72,5'. Returns NaN for any other text. */
export const parseDecimal = (text) =>
    DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

/** Accepts '10000', '10,000', '10.000' and '10 000'. Returns NaN for any other text. */
export const parseInteger = (text) =>
    INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
