import {lineList} from './lists.js';

/** The category that a word suggests for a new material. */
export const CATEGORY_OF_WORD = new Map(
  lineList(`
hook = hook
feather = feather, marabou, cdc, biot, herl, quill, partridge, pheasant, mallard, teal, guinea, ostrich, junglecock, crest, grouse, snipe, starling, coq
cape = cape
hackle = hackle, saddle, schlappen
thread = thread, silk, gsp
dubbing = dubbing, seal
bead = bead, cone, dumbbell, tungsten
wire = wire
flash = flash, flashabou
tinsel = tinsel, mylar, lurex
`).flatMap(([category, words]) => words.map(word => [word, category])),
);
