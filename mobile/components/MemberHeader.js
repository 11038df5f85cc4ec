import BatteryButton from './ring/BatteryButton';
import TabHeader from './TabHeader';

const MemberHeader = (props) => (
    <TabHeader {...props}>
        <BatteryButton />
    </TabHeader>
);

export default MemberHeader;
