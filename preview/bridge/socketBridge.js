export const attachSocketBridge = () => {};
