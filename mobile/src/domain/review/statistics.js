// Tests the difference between two groups of days. docs/review.md has the measured error rates.
import { computeSum } from '../../utils/math';

/** @typedef {{dayNumber: number, isExposed: boolean, outcome: number}} Observation */

const AUTOCORRELATION_CANDIDATES = [0, 0.2, 0.35, 0.5, 0.65, 0.8, 0.9, 0.97];
const MAX_LAG_DAYS = 14;
const LAGS = Array.from({ length: MAX_LAG_DAYS }, (_, index) => index + 1);

const computeDotProduct = (first, second) =>
    first.reduce((total, value, index) => total + value * second[index], 0);

const sumSquares = (values) => computeDotProduct(values, values);

/** Least squares through the origin. */
const fitSlope = (values, regressor) => {
    const slope = computeDotProduct(values, regressor) / sumSquares(regressor);
    return { slope, residuals: values.map((value, index) => value - slope * regressor[index]) };
};

/**
 * The two-sided tail probability of Student's t distribution. The finite series holds for even
 * degrees of freedom, so `degreesOfFreedom` is rounded down to an even number, and is at least 2.
 */
export const computeTwoSidedPValue = (tStatistic, degreesOfFreedom) => {
    const termCount = Math.max(1, Math.floor(degreesOfFreedom / 2));
    const angle = Math.atan(Math.abs(tStatistic) / Math.sqrt(2 * termCount));
    let term = Math.sin(angle);
    let pValue = 1;
    for (let index = 1; index <= termCount; index += 1) {
        pValue -= term;
        term *= (Math.cos(angle) ** 2 * (2 * index - 1)) / (2 * index);
    }
    return pValue;
};

/** Prais–Winsten regression of the outcome on the group. Correlation decays across missing days. */
const fitModel = (observations, autocorrelation) => {
    const correlations = observations.map(({ dayNumber }, index) =>
        index === 0 ? 0 : autocorrelation ** (dayNumber - observations[index - 1].dayNumber),
    );
    const scales = correlations.map((correlation) => Math.sqrt(1 - correlation ** 2));
    const whitenValues = (values) =>
        values.map(
            (value, index) =>
                (value - correlations[index] * (values[index - 1] ?? 0)) / scales[index],
        );
    const intercept = whitenValues(observations.map(() => 1));
    const [regressor, outcomes] = [
        observations.map(({ isExposed }) => Number(isExposed)),
        observations.map(({ outcome }) => outcome),
    ].map((values) => fitSlope(whitenValues(values), intercept).residuals);
    const { slope, residuals } = fitSlope(outcomes, regressor);

    // −2 × the restricted log-likelihood, without its constant.
    const deviance =
        (observations.length - 2) * Math.log(sumSquares(residuals)) +
        2 * computeSum(scales.map(Math.log)) +
        Math.log(sumSquares(intercept) * sumSquares(regressor));
    return { slope, regressor, residuals, deviance };
};

const listAutocorrelations = (values, dayNumbers) => {
    const valuesByDay = new Map(dayNumbers.map((dayNumber, index) => [dayNumber, values[index]]));
    const total = sumSquares(values);
    return LAGS.map((lag) => {
        const laggedValues = dayNumbers.map((dayNumber) => valuesByDay.get(dayNumber - lag) ?? 0);
        return total > 0 ? computeDotProduct(values, laggedValues) / total : 0;
    });
};

/** Bartlett's factor for the autocorrelation that the model leaves, such as a slow drift. */
const computeVarianceInflation = ({ regressor, residuals }, dayNumbers) => {
    const [first, second] = [regressor, residuals].map((values) =>
        listAutocorrelations(values, dayNumbers),
    );
    return Math.max(1, 1 + 2 * computeDotProduct(first, second));
};

/** The larger of the classical estimate and the one that allows the groups unequal variances. */
const computeSlopeVariance = ({ regressor, residuals }) => {
    const count = residuals.length;
    const regressorSum = sumSquares(regressor);
    const scores = residuals.map((residual, index) => residual * regressor[index]);
    const residualSum = Math.max(
        sumSquares(residuals),
        (count * sumSquares(scores)) / regressorSum,
    );
    return residualSum / (count - 2) / regressorSum;
};

/**
 * Returns the estimated `difference` (exposed minus unexposed) and its `pValue`.
 *
 * @param {Observation[]} observations Sorted by day, with at least 2 in each group.
 */
export const testGroupDifference = (observations) => {
    const model = AUTOCORRELATION_CANDIDATES.map((autocorrelation) =>
        fitModel(observations, autocorrelation),
    ).reduce((best, candidate) => (candidate.deviance < best.deviance ? candidate : best));
    const dayNumbers = observations.map(({ dayNumber }) => dayNumber);
    const inflation = computeVarianceInflation(model, dayNumbers);
    const standardError = Math.sqrt(inflation * computeSlopeVariance(model));

    return {
        difference: model.slope,
        pValue: computeTwoSidedPValue(
            model.slope === 0 ? 0 : model.slope / standardError,
            (observations.length - 2) / inflation,
        ),
    };
};
