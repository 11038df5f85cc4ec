import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePremium } from '../../src/hooks/usePremium';
import { useProfile } from '../../src/hooks/useProfile';
import { useAccount } from '../../src/hooks/useSession';
import { useUnits } from '../../src/hooks/useSettings';
import { formatWeight } from '../../src/utils/format';
import Avatar from '../Avatar';
import Badge from '../Badge';
import ListRow from '../ListRow';

const ProfileRow = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { displayName, email, role } = useAccount();
    const { data: profile } = useProfile();
    const { isPremium } = usePremium();
    const units = useUnits();
    const isMember = role === 'member';

    return (
        <ListRow
            leading={<Avatar name={displayName} size={48} color="brand" />}
            title={displayName}
            subtitle={
                profile
                    ? `${t(`profile.goals.${profile.goal}.label`)} · ${formatWeight(profile.weightKg, units)}`
                    : email
            }
            trailing={isMember && isPremium && <Badge text={t('premium.settings.label')} />}
            onPress={() => navigation.navigate(isMember ? 'EditProfile' : 'TrainerProfileEdit')}
        />
    );
};

export default ProfileRow;
