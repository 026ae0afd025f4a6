export const CATEGORIES = [
  'hook',
  'feather',
  'cape',
  'hackle',
  'thread',
  'dubbing',
  'bead',
  'wire',
  'flash',
  'tinsel',
  'other',
];
export const UNITS = ['pcs', 'pack', 'spool', 'cape', 'bag'];

export const HOOK_TYPES = ['dry', 'wet', 'nymph', 'streamer', 'jig', 'salt', 'other'];
export const GAPES = ['narrow', 'standard', 'wide'];
export const EYES = ['straight', 'down', 'up', 'jig', 'other'];
export const SHAPES = [
  'straight',
  'curved',
  'long-curved',
  'klinkhamer',
  'swimming',
  'jig',
  'popper',
  'stinger',
  'bendback',
  'circle',
  'salmon',
  'double',
  'treble',
];
