import { usePhotoUri } from '../../src/hooks/usePhotoUri';
import Avatar from '../Avatar';

/** `party` is a trainer or the other party of a connection. */
const PartyAvatar = ({ party, size }) => (
    <Avatar name={party.displayName} photoUrl={usePhotoUri(party.photoUrl)} size={size} />
);

export default PartyAvatar;
