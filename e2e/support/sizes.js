export const SIZES = {
  smallPhone: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  tablet: {width: 1180, height: 820},
};
