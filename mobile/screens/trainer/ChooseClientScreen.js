import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import ListScreen from '../../components/coaching/ListScreen';
import PartyAvatar from '../../components/coaching/PartyAvatar';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ListRow from '../../components/ListRow';
import DraftSummary from '../../components/programmes/DraftSummary';
import SendProgrammeSheet from '../../components/programmes/SendProgrammeSheet';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import { useConnections } from '../../src/hooks/useConnections';
import { useProgrammeEditor } from '../../src/hooks/useProgrammeDrafts';
import { useSheet } from '../../src/hooks/useSheet';

/** Sends the open draft `route.params.programmeId` to one of the trainer's clients. */
const ChooseClientScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { draft } = useProgrammeEditor(route.params.programmeId);
    const connectionsQuery = useConnections();
    const sendSheet = useSheet();
    const [selectedConnection, setSelectedConnection] = useState(null);
    const connections = connectionsQuery.data?.filter(({ state }) => state === 'active');

    const selectConnection = (connection) => {
        setSelectedConnection(connection);
        sendSheet.open();
    };
    const renderClient = ({ item: connection }) => (
        <Card style={styles.client}>
            <ListRow
                leading={<PartyAvatar party={connection.otherParty} />}
                title={connection.otherParty.displayName}
                aria-label={t('programmeBuilder.send.chooseClient', {
                    name: connection.otherParty.displayName,
                })}
                onPress={() => selectConnection(connection)}
            />
        </Card>
    );

    return (
        <>
            <ListScreen
                header={<ScreenHeader title={t('programmeBuilder.send.toClient')} />}
                data={connections}
                keyExtractor={({ id }) => id}
                renderItem={renderClient}
            >
                <DraftSummary draft={draft} />
                {connectionsQuery.isPending && <Skeleton />}
                {connectionsQuery.isError && <ErrorState query={connectionsQuery} />}
                {connections?.length > 0 && (
                    <SectionHeader title={t('programmeBuilder.send.clients')} />
                )}
                {connections?.length === 0 && (
                    <EmptyState
                        icon="account-group-outline"
                        title={t('programmeBuilder.send.noClients.title')}
                        text={t('programmeBuilder.send.noClients.text')}
                        action={{
                            title: t('chat.inbox.empty.trainer.action'),
                            onPress: () => navigation.popTo('Tabs', { screen: 'Clients' }),
                        }}
                    />
                )}
            </ListScreen>
            {selectedConnection && (
                <SendProgrammeSheet
                    draft={draft}
                    connection={selectedConnection}
                    {...sendSheet.props}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    client: { marginBottom: 8, paddingVertical: 0 },
});

export default ChooseClientScreen;
