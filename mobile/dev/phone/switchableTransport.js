/**
 * Scans for simulated rings while `isRingSimulated` is set in `deviceStore`, and otherwise for real
 * ones. A paired ring is reached through its own transport whatever the switch says.
 *
 * @returns {import('../../src/ring/ringTransport').RingTransport}
 */
export const createSwitchableTransport = ({ nativeTransport, simulation, deviceStore }) => {
    const selectTransport = (isSimulated) =>
        isSimulated ? simulation.ringTransport : nativeTransport;
    const isSwitchOn = () => deviceStore.getState().isRingSimulated;
    const isSimulatedRing = (deviceId) => deviceId === simulation.ring.deviceId;

    return {
        getState: () => selectTransport(isSwitchOn()).getState(),
        requestAccess: () => selectTransport(isSwitchOn()).requestAccess(),
        subscribeToState: (listener) => selectTransport(isSwitchOn()).subscribeToState(listener),
        startScan: (listeners) => selectTransport(isSwitchOn()).startScan(listeners),
        pairRing: (deviceId, driverState) => {
            const transport = selectTransport(isSwitchOn() || isSimulatedRing(deviceId));
            return transport.pairRing(deviceId, driverState);
        },
        openConnection: (ring, signal) =>
            selectTransport(isSimulatedRing(ring.deviceId)).openConnection(ring, signal),
    };
};
