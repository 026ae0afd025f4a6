export const createCloudServices = () => ({});
