import InboxButton from './chat/InboxButton';
import BatteryButton from './ring/BatteryButton';
import TabHeader from './TabHeader';

const MemberHeader = (props) => (
    <TabHeader {...props}>
        <BatteryButton />
        <InboxButton />
    </TabHeader>
);

export default MemberHeader;
