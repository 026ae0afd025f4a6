export const createPeerServices = () => ({});
