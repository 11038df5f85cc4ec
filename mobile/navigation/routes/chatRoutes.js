import BlockedPeopleScreen from '../../screens/BlockedPeopleScreen';
import ChatScreen from '../../screens/ChatScreen';
import InboxScreen from '../../screens/InboxScreen';

export const CHAT_ROUTES = [
    { name: 'Inbox', component: InboxScreen },
    // A notice for another conversation must not reuse the open screen and its draft.
    { name: 'Chat', component: ChatScreen, getId: ({ params }) => params.connectionId },
    { name: 'BlockedPeople', component: BlockedPeopleScreen },
];
