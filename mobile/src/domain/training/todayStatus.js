/** @returns {'inProgress' | 'lowRecovery' | 'planned' | 'done' | 'rest' | 'noProgramme'} */
export const getTodayStatus = ({ enrollment, draft, todayLog }, recovery, today) => {
    if (draft) {
        return 'inProgress';
    }
    if (enrollment && enrollment.dueOn <= today) {
        return recovery?.advice === 'takeItEasy' ? 'lowRecovery' : 'planned';
    }
    if (todayLog) {
        return 'done';
    }
    return enrollment ? 'rest' : 'noProgramme';
};
