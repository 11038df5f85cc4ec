/** A programme in the server's payload format. The library lacks its second exercise. */
export const SQUAT_PROGRAMME = {
    id: 'squat-block',
    title: 'Squat block',
    goal: 'build_strength',
    weeks: 1,
    days: [0, 2].map((dayIndex) => ({
        dayIndex,
        title: dayIndex === 0 ? 'Heavy squats' : 'More squats',
        exercises: [
            { exerciseId: 'back-squat', name: 'Back squat', sets: 4, reps: 8, restSec: 120 },
            { exerciseId: 'sled-push', name: 'Sled push', sets: 2, seconds: 30, restSec: 60 },
        ],
    })),
};

export const startProgramme = (app, programme) =>
    app.callService('src/services/training/enrollments.js', 'startProgramme', programme);

export const completeSets = async (app, setNumbers) => {
    for (const number of setNumbers) {
        await app.pressControl(`Set ${number} done`, 'checkbox');
    }
};

export const finishWorkout = async (app, rpe) => {
    await app.pressControl('Finish');
    await app.pressControl(String(rpe), 'radio');
    await app.pressControl('Save workout');
    await app.getText('Workout saved').waitFor();
};
