import { screen } from '@testing-library/react-native';

import { parseExpiry } from '../../src/domain/trainerProfile';
import { loadTrainerProfile } from '../../src/services/coaching/trainerProfile';
import { Refusal } from '../fakes/api/refusal';
import { listRequests } from '../support/coaching';
import { createTrainerContext, restartApp } from '../support/context';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp';

const EMPTY_PROFILE = {
    specialties: [],
    languages: [],
    bio: '',
    priceNote: '',
    certification: null,
    hasCertificateFile: false,
    status: 'incomplete',
};

const renderTrainerApp = async (profile) => {
    const { adapters, accountId } = await createTrainerContext();
    adapters.server.updateTrainer(accountId, profile);
    await renderApp(adapters);
    return { ...adapters, getStoredProfile: () => adapters.server.getTrainer(accountId) };
};

const openEditScreen = async (profile) => {
    const app = await renderTrainerApp(profile);
    await openTab('Profile');
    await pressControl('Edit profile');
    return app;
};

test.each([
    ['5', '3', '2030', '2030-03-05'],
    ['05', '03', '30', '2030-03-05'],
    ['29', '2', '2028', '2028-02-29'],
    ['29', '2', '2029', null],
    ['3', '13', '2030', null],
    ['5', '3', '203', null],
    ['5', '3', '', null],
    ['', '3', '2030', null],
])('parses day "%s", month "%s" and year "%s" as %s', (day, month, year, expected) => {
    expect(parseExpiry({ day, month, year })).toBe(expected);
});

describe('a new trainer', () => {
    test('starts on the form, and is in review after submitting it', async () => {
        const { getStoredProfile } = await renderTrainerApp(EMPTY_PROFILE);
        await pressControl('Add photo');
        await pressControl('Yoga', 'checkbox');
        await pressControl(/Languages/);
        await pressControl('Hindi', 'checkbox');
        await pressControl('Done');
        await enterText('Issued by', ' Yoga Alliance ');
        await enterText('Certificate number', 'Y-1');
        await enterText('Expiry day', '5');
        await enterText('Expiry month', '3');
        await enterText('Expiry year', '2030');
        await pressControl(/Certificate file/);

        await pressControl('Submit for review');

        expect(await screen.findByText("We're checking your certificate")).toBeOnTheScreen();
        expect(getStoredProfile()).toMatchObject({
            photoUrl: expect.any(String),
            specialties: ['yoga'],
            languages: ['hi'],
            certification: { issuer: 'Yoga Alliance', number: 'Y-1', expiresOn: '2030-03-05' },
        });
    });

    test('sees an error beside each required field that is empty', async () => {
        const { server } = await renderTrainerApp(EMPTY_PROFILE);

        await pressControl('Submit for review');

        expect(await screen.findAllByText(/^(Choose at least|Enter|Add a copy) /)).toHaveLength(6);
        expect(listRequests(server, 'PUT /trainer-profile')).toEqual([]);
    });

    test('can finish the profile later', async () => {
        await renderTrainerApp(EMPTY_PROFILE);

        await pressControl('Finish later');

        expect(await screen.findByRole('button', { name: 'Finish profile' })).toBeOnTheScreen();
    });
});

test('a rejected trainer sees the reason and can resubmit', async () => {
    await renderTrainerApp({ status: 'rejected', rejectionReason: 'The scan is unreadable.' });
    expect(await screen.findByText('The scan is unreadable.')).toBeOnTheScreen();

    await pressControl('Edit and resubmit');
    await pressControl(/Certificate file/);
    await pressControl('Submit for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
});

test('the stored profile shows offline', async () => {
    const context = await createTrainerContext();
    await loadTrainerProfile(context);
    context.adapters.deviceStore.setState({ isOnline: false });
    await renderApp(restartApp(context));

    await openTab('Profile');

    expect(await screen.findByText('Certified by NSCA')).toBeOnTheScreen();
});

describe('editing a verified profile', () => {
    test('removes the photo without a new review', async () => {
        const { getStoredProfile } = await openEditScreen({ photoUrl: '/photo.jpg' });

        await pressControl('Remove photo');
        await pressControl('Save');

        expect(getStoredProfile()).toMatchObject({ photoUrl: null, status: 'verified' });
    });

    test('asks before a new name unlists the trainer', async () => {
        const { getStoredProfile } = await openEditScreen();
        await enterText('Your name', 'Maya Hale');

        await pressControl('Save');
        expect(getStoredProfile().status).toBe('verified');
        await pressControl('Submit for review');

        expect(await screen.findByText('In review')).toBeOnTheScreen();
    });

    test('refuses an expiry date in the past', async () => {
        await openEditScreen();
        await enterText('Expiry year', '2026');

        await pressControl('Save');

        expect(await screen.findByText(/That date has passed/)).toBeOnTheScreen();
    });

    test('refuses a file above 10 MB when it is picked', async () => {
        const { mediaPicker } = await openEditScreen();
        mediaPicker.pickCertificate = async () => ({ byteCount: 10 * 1024 * 1024 + 1 });

        await pressControl(/Certificate file/);

        expect(await screen.findByText(/That file is over 10 MB/)).toBeOnTheScreen();
    });

    test('keeps the photo when the picker is cancelled', async () => {
        const { mediaPicker } = await openEditScreen({ photoUrl: '/photo.jpg' });
        mediaPicker.pickPhoto = async () => null;

        await pressControl('Change photo');

        expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
    });

    test('names the file that the server refused, and keeps the form', async () => {
        const { server } = await openEditScreen();
        server.refusals['PUT /trainer-profile/photo'] = new Refusal(415, 'unsupported_file');
        await enterText('About you', 'New text');
        await pressControl('Add photo');

        await pressControl('Save');

        expect(await screen.findByText(/We couldn't read that photo/)).toBeOnTheScreen();
        expect(screen.getByLabelText('About you')).toHaveDisplayValue('New text');
    });

    test('asks before changes are discarded', async () => {
        await openEditScreen();
        await enterText('About you', 'New text');

        await pressControl('Back');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
});
