import { useAppContext } from '../../src/hooks/useAppContext';
import Avatar from '../Avatar';

/** `party` has a `displayName`, and a `photoUrl` that is null or relative to the server. */
const PartyAvatar = ({ party, size }) => {
    const { baseUrl } = useAppContext().adapters.server;

    return (
        <Avatar
            name={party.displayName}
            photoUrl={party.photoUrl && baseUrl + party.photoUrl}
            size={size}
        />
    );
};

export default PartyAvatar;
