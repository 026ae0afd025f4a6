export const CloudSection = () => null;
