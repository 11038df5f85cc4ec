import { AppError } from '../../utils/errors';
import { RingErrorCode } from '../ringTransport';
import { assertWellFormed, isAllowedRequest, isReplyTo, verifyReplyPacket } from './framing';
import { BIG_DATA_SERVICE, COMMAND_SERVICE } from './protocol';

/** The longest silence before and between the packets of a reply. */
export const REPLY_TIMEOUT_MS = 5000;

const MAX_REPLY_PACKETS = 512;

/** Exchanges commands over a Bluetooth link, one at a time. A timer fires only on failure. */
export const openChannel = (link, signal) => {
    let pending = null;
    let closeError = null;

    const takePending = () => {
        const request = pending;
        clearTimeout(request?.timer);
        pending = null;
        return request;
    };

    const restartTimeout = () => {
        const message = `No reply to opcode ${pending.command.request[0]} within ${REPLY_TIMEOUT_MS} ms`;
        clearTimeout(pending.timer);
        pending.timer = setTimeout(
            () => takePending().reject(new AppError(RingErrorCode.TIMEOUT, message)),
            REPLY_TIMEOUT_MS,
        );
    };

    const handlePacket = (service, packet) => {
        if (pending?.command.service !== service) {
            return;
        }
        const { command, packets } = pending;
        // The ring also sends unsolicited packets on the command service.
        if (service === COMMAND_SERVICE && !isReplyTo(command.request, packet)) {
            return;
        }
        packets.push(packet);
        try {
            assertWellFormed(
                packets.length <= MAX_REPLY_PACKETS,
                `Reply exceeds ${MAX_REPLY_PACKETS} packets`,
            );
            if (service === COMMAND_SERVICE) {
                verifyReplyPacket(packet);
            }
            if (command.isComplete(packets)) {
                const reply = command.decodeReply(packets);
                takePending().resolve(reply);
            } else {
                restartTimeout();
            }
        } catch (error) {
            takePending().reject(error);
        }
    };

    const handleLinkError = (error) => {
        closeError ??= error;
        takePending()?.reject(error);
    };

    /** Resolves when the ring has received the request, without waiting for a reply. */
    const writeRequest = async ({ service, request }) => {
        if (!isAllowedRequest(request)) {
            throw new Error(`Request with opcode ${request[0]} is not on the allow-list`);
        }
        if (closeError) {
            throw closeError;
        }
        await link.writeValue(service.uuid, service.requestUuid, request);
    };

    /** Resolves with the decoded reply. Its raw packets are appended to `packets`. */
    const sendCommand = (command, packets = []) =>
        new Promise((resolve, reject) => {
            pending = { command, packets, resolve, reject };
            restartTimeout();
            writeRequest(command).catch(handleLinkError);
        });

    const close = () => {
        signal?.removeEventListener('abort', close);
        handleLinkError(new AppError(RingErrorCode.UNREACHABLE, 'Connection was closed'));
        return link.disconnect();
    };

    [COMMAND_SERVICE, BIG_DATA_SERVICE]
        .filter((service) => link.serviceUuids.includes(service.uuid))
        .forEach((service) =>
            link.subscribeToValues(service.uuid, service.replyUuid, {
                onValue: (packet) => handlePacket(service, packet),
                onError: handleLinkError,
            }),
        );

    signal?.addEventListener('abort', close);
    if (signal?.aborted) {
        close();
    }

    return { sendCommand, writeRequest, close };
};
