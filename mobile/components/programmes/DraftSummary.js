import { listScheduledDays } from '../../src/domain/programmes/programmeDraft';
import RowGroup from '../RowGroup';
import ProgrammeRow from './ProgrammeRow';

const DraftSummary = ({ draft }) => (
    <RowGroup>
        <ProgrammeRow programme={draft} workoutCount={listScheduledDays(draft).length} />
    </RowGroup>
);

export default DraftSummary;
