import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '../../components/Button';
import ConcentricCircles from '../../components/ConcentricCircles';
import PageTitle from '../../components/PageTitle';
import NearbyRingList from '../../components/ring/NearbyRingList';
import PairingProblem from '../../components/ring/PairingProblem';
import RingIllustration from '../../components/ring/RingIllustration';
import SupportedRingsSheet from '../../components/ring/SupportedRingsSheet';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useRingScan } from '../../src/hooks/useRingScan';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { RingErrorCode } from '../../src/ring/ringTransport';
import { pairRingAndStartSync } from '../../src/services/ringPairing';

/** The scan reports a Bluetooth problem while it lasts. After that, the pairing can be retried. */
const getPairingErrorCode = ({ code }) =>
    code === RingErrorCode.UNSUPPORTED ? code : 'pairing_failed';

const PairingSteps = ({ navigation, onHelp }) => {
    const { t } = useTranslation();
    const artworkSize = Math.min(280, useWindowDimensions().height * 0.31);
    const pairing = useServiceMutation(pairRingAndStartSync, { showsErrorToast: false });
    const scan = useRingScan({ isPaused: !pairing.isIdle });

    const skipPairing = () => navigation.goBack();
    const selectRing = (ring) =>
        pairing.mutate(ring, { onSuccess: () => navigation.popTo('Tabs', { screen: 'Today' }) });
    const retryScan = () => {
        pairing.reset();
        scan.restartScan();
    };

    const header = (
        <ScreenHeader action={{ title: t('common.actions.skip'), onPress: skipPairing }} />
    );

    if (pairing.isError || (pairing.isIdle && scan.errorCode)) {
        return (
            <PairingProblem
                errorCode={scan.errorCode ?? getPairingErrorCode(pairing.error)}
                header={header}
                onRetry={retryScan}
                onSkip={skipPairing}
                onHelp={onHelp}
            />
        );
    }

    const stage = pairing.isIdle ? 'scanning' : 'pairing';
    return (
        <Screen
            header={header}
            footer={
                pairing.isIdle && (
                    <Button variant="text" title={t('ring.supported.title')} onPress={onHelp} />
                )
            }
        >
            <ConcentricCircles size={artworkSize} isPulsing={scan.isScanning || pairing.isPending}>
                <RingIllustration size={artworkSize * 0.56} />
            </ConcentricCircles>
            <PageTitle
                title={t(`ring.pair.${stage}.title`, { name: pairing.variables?.name })}
                text={t(`ring.pair.${stage}.text`)}
                align="center"
            />
            {pairing.isIdle && <NearbyRingList scan={scan} onSelect={selectRing} />}
        </Screen>
    );
};

/** The sheet is outside the steps, so that it stays open when the scan times out. */
const PairRingScreen = ({ navigation }) => {
    const helpSheet = useSheet();

    return (
        <>
            <PairingSteps navigation={navigation} onHelp={helpSheet.open} />
            <SupportedRingsSheet {...helpSheet.props} />
        </>
    );
};

export default PairRingScreen;
