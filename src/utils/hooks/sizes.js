/** Hook sizes compare by meaning: "#14", "14" and "sz 14" all give "14"; "1" and "1/0" differ. */
export const sizeKey = text =>
  (text ?? '')
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/^(size|sz|no|nr)?\.?#?/, '');
