export const createShareStandIn = () => {
    const sharedItems = [];
    return { sharedItems, shareText: async (item) => sharedItems.push(item) };
};
