import { StyleSheet, View } from 'react-native';

import PartyAvatar from './PartyAvatar';
import PartyName from './PartyName';
import RatingSummary from './RatingSummary';
import SpecialtyBadges from './SpecialtyBadges';

/** `trainer` is a profile, or a connection's party, which has no rating or specialties. */
const TrainerIdentity = ({ trainer, isVerified }) => (
    <View style={styles.identity}>
        <PartyAvatar party={trainer} size={96} />
        <PartyName
            party={trainer}
            isVerified={isVerified}
            role="heading"
            variant="value"
            align="center"
        />
        {trainer.specialties && (
            <>
                <RatingSummary trainer={trainer} />
                <SpecialtyBadges specialties={trainer.specialties} style={styles.specialties} />
            </>
        )}
    </View>
);

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: 8, paddingVertical: 6 },
    specialties: { justifyContent: 'center' },
});

export default TrainerIdentity;
