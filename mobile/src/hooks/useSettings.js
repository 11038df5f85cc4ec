import { useQuery } from '@tanstack/react-query';

import { DEFAULT_STEP_GOAL } from '../domain/profile';
import { getDefaultUnits } from '../domain/units';
import { getSettingsQuery } from '../services/settings';
import { useAppContext } from './useAppContext';

/** Reads a setting of the account. `saveSettings` changes it. */
export const useSetting = (name, defaultValue) =>
    useQuery({ ...getSettingsQuery(useAppContext()), select: (settings) => settings[name] }).data ??
    defaultValue;

export const useUnits = () =>
    useSetting('units', getDefaultUnits(useAppContext().adapters.system.locale));

export const useStepGoal = () => useSetting('stepGoal', DEFAULT_STEP_GOAL);
