import { PROGRAMMES } from '../../src/content/programmes';

export const findProgramme = (programmeId) => PROGRAMMES.find(({ id }) => id === programmeId);
