export const startAutoSync = () => () => {};
