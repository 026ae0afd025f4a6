// A hook's side profile as SVG paths, all to one scale: the bend is on the left, at a fixed place.

export const CANVAS = {width: 124, height: 72};

const BEND_X = 5;
const SHANK_Y = 26;
const GAPE = {narrow: 21, standard: 25, wide: 30};
const EYE_ANGLE = {straight: 0, down: 38, up: -38, jig: -75, other: 0};
const EYE_LENGTH = 7;

/** The shank, from the top of the bend at (x, y) to the eye at `end`; `heading` is its last angle. */
function shankOf(shape, {x, y, end, gape}) {
  const run = end - x;
  const line = {path: `L${end} ${y}`, eyeAt: [end, y], heading: 0};
  const arch = (rise, drop, heading) => ({
    path: `C${x + run * 0.25} ${y - rise} ${x + run * 0.7} ${y - rise} ${end} ${y + drop}`,
    eyeAt: [end, y + drop],
    heading,
  });
  const kinked = (back, rise, heading) => ({
    path: `L${end - back - 3} ${y} Q${end - back} ${y} ${end - back + 2} ${y - 2} L${end} ${y - rise}`,
    eyeAt: [end, y - rise],
    heading,
  });
  switch (shape) {
    case 'curved':
      return arch(gape * 0.42, gape * 0.1, 32);
    case 'long-curved':
      return arch(gape * 0.34, -gape * 0.16, 8);
    case 'circle':
      return arch(gape * 0.2, 2, 15);
    case 'klinkhamer':
      return {
        path: `Q${x + run * 0.3} ${y - 13} ${end - 15} ${y - 15} L${end} ${y - 8}`,
        eyeAt: [end, y - 8],
        heading: 25,
      };
    case 'swimming':
      return {
        path: `C${x + run * 0.3} ${y - 3} ${x + run * 0.55} ${y + 12} ${end} ${y - 9}`,
        eyeAt: [end, y - 9],
        heading: -25,
      };
    case 'jig':
      return kinked(6, 9, -60);
    case 'bendback':
      return kinked(16, 7, -22);
    case 'popper': {
      const hump = x + run * 0.5;
      return {...line, path: `L${hump} ${y} Q${hump + 6} ${y - 12} ${hump + 12} ${y} L${end} ${y}`};
    }
    case 'stinger':
      return {
        path: `C${x + run * 0.25} ${y - 3} ${x + run * 0.4} ${y + 3} ${end} ${y + 3}`,
        eyeAt: [end, y + 3],
        heading: 0,
      };
    default:
      return line;
  }
}

/** From the tip of the point round to the top of the bend. `side` -1 mirrors it about the shank. */
function bendOf({shape, barbless}, {x, y, gape}, side = 1) {
  const at = (across, down) => `${across} ${y + down * side}`;
  const tipX = x + gape * (shape === 'circle' ? 0.4 : 0.85);
  const lift = {circle: 0.4, curved: 0.08, stinger: 0.1}[shape] ?? 0.02;
  const isIron = shape === 'salmon' || shape === 'double';
  const heel = isIron
    ? `C${at(BEND_X - 6, gape * 1.1)} ${at(BEND_X - 2, 0)}`
    : `C${at(BEND_X - 4, gape)} ${at(BEND_X - 4, gape * 0.05)}`;
  const barb = barbless ? '' : `L${at(x + gape * 0.2, gape * 0.76)} L${at(x + gape * 0.3, gape)}`;
  return {
    wire: `M${at(x + gape * 0.3, gape)} L${at(x, gape)} ${heel} ${at(x, 0)}`,
    point: width =>
      `M${at(x + gape * 0.3, gape - width / 2)} L${at(tipX + 5, gape * (1 - lift))} L${at(x + gape * 0.3, gape + width / 2)} Z ` +
      (barb && `M${at(tipX - 2, gape * (1 - lift * 0.6))} ${barb} Z`),
  };
}

/** `{wires, points, eye, width}`: paths to stroke, paths to fill, the eye's ellipse, the wire. */
export function hookProfile(hook) {
  const {shape, shankX, wireX, gapeClass, eye} = hook;
  const gape = GAPE[gapeClass];
  const isIron = shape === 'salmon' || shape === 'double';
  const length = Math.min(
    109,
    Math.max(36, 62 + shankX * (shankX > 0 ? 5.2 : 7) + (isIron ? 12 : 0)),
  );
  const frame = {
    x: BEND_X + gape * 0.42,
    y: SHANK_Y + (shape === 'treble' ? 10 : 6),
    end: BEND_X + length,
    gape,
  };
  const shank = shankOf(shape, frame);
  const width = Math.min(4.6, Math.max(1.5, 2.7 + wireX * 0.35));

  const bends = [bendOf(hook, frame)];
  if (shape === 'treble')
    bends.push(bendOf(hook, frame, -1), bendOf(hook, {...frame, gape: gape * 0.45}));
  if (shape === 'double') bends.push(bendOf(hook, {...frame, x: frame.x + 5, gape: gape * 0.66}));

  const angle = shape === 'jig' ? shank.heading - 15 : shank.heading + EYE_ANGLE[eye];
  const [x, y] = shank.eyeAt;
  return {
    width,
    wires: bends.map((bend, at) => (at ? bend.wire : `${bend.wire} ${shank.path}`)),
    points: bends.map(bend => bend.point(width)),
    eye: {
      cx: x + EYE_LENGTH / 2 + 1,
      cy: y,
      rx: EYE_LENGTH / 2 + 0.5,
      ry: 2.9,
      transform: `rotate(${angle} ${x} ${y})`,
    },
  };
}
