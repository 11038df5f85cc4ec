import ChooseClientScreen from '../../screens/trainer/ChooseClientScreen';
import ChooseProgrammeScreen from '../../screens/trainer/ChooseProgrammeScreen';
import NewProgrammeScreen from '../../screens/trainer/NewProgrammeScreen';
import ProgrammeBuilderScreen from '../../screens/trainer/ProgrammeBuilderScreen';
import ProgrammeDayScreen from '../../screens/trainer/ProgrammeDayScreen';
import ProgrammePreviewScreen from '../../screens/trainer/ProgrammePreviewScreen';

export const PROGRAMME_ROUTES = [
    { name: 'NewProgramme', component: NewProgrammeScreen },
    { name: 'ProgrammeBuilder', component: ProgrammeBuilderScreen },
    { name: 'ProgrammeDay', component: ProgrammeDayScreen },
    // The member's stack has a route of this name too, so one chat card serves both roles.
    { name: 'Programme', component: ProgrammePreviewScreen },
    { name: 'ChooseClient', component: ChooseClientScreen },
    { name: 'ChooseProgramme', component: ChooseProgrammeScreen },
];
