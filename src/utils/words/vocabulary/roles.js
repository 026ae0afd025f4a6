import {wordList} from './lists.js';

// What a word says about a material. Words are in the form that spellings.js gives, singular.
// A listed word is whole: it is never read as a slip, or as the beginning of another word.

export const ROLES = {
  // A colour on its own, so that adding a word to it makes another colour: olive, olive dun.
  hue: wordList(`
    amber aqua apricot badger beige black blue bronze brown burgundy camel chartreuse chocolate
    cinnamon claret clear coffee copper coral cream cree crimson cyan dun emerald fuchsia furnace
    ginger gold gray green grizzly honey ivory khaki lavender lemon lilac lime magenta maroon mint
    mustard navy nickel olive opal orange peach pearl pink plum pumpkin purple rainbow red rose ruby
    rust sand scarlet silver smoke straw tan turquoise violet white wine yellow cerise gunmetal`),
  // Names a colour that makers finish in their own way: mahogany, mahogany brown.
  shade: wordList(`
    adam avocado bleached cahill canary cheese coachman fiery fire golden greenwell highlander
    kingfisher mahogany natural pardo primrose root beer rusty sculpin slate sulphur sunburst
    tobacco variant spinner morning evening oak chinchilla oyster biscuit iron sooty royal`),
  // Changes any colour into another.
  modifier: wordList(`
    light dark pale bright deep hot fluorescent uv burnt barred mottled speckled metallic matt matte
    neon electric`),
  size: wordList(`
    xsmall small brassie medium large xlarge xfine fine micro magnum standard narrow wide`),
  maker: wordList(`
    ahrex allen dairiki daiichi dohiku eagleclaw fasna firehole fullingmill gamakatsu hanak hend
    kamasan kona lightningstrike maruto montanafly mustad orvis owner tiemco umpqua vmc varivas
    benecchi chevron cascade danville enricopuglisi eumer flybox flymen frodin fnf futurefly gulff
    guideline gordon griffith hareline hedron keough lagartun loon lureflash metz naturespirit
    pearsall petitjean prosportfisher rainy semperfli sierra solarez spiritriver sybai textreme
    trouthunter turrall uni utc veevus veniard wapsi whiting ewing pacer loctite gudebrod`),
  // The animal, or the one-off thing, that a material is: no other stands in for it.
  source: wordList(`
    antelope argus amherst bear beaver bucktail bustard calf camelhair caribou cdc coot coq deer
    elk emu fox goat grouse guinea hare heron ibis jackdaw jay junglecock llama macaw magpie mallard
    marabou mink mole moorhen moose muskrat nayat opossum ostrich otter partridge peacock pheasant
    pintail polar possum quail rabbit raccoon rhea seal sheep snipe snowshoe squirrel starling swan
    teal templedog widgeon wigeon woodcock yak gadwall`),
  // The kind of thing: one in another colour, size or make is similar.
  form: wordList(`
    bead biot blob braid cape cement chenille cone crest dubbing dumbbell epoxy eye flash flashabou
    floss foam fritz glue hackle herl hook lace leg mask mylar lurex popper quill raffia rattle
    resin rib saddle schlappen shank silk thread tinsel tippet tube tubing varnish wax wire wool
    yarn zlon zonker brush fibre bobbin bodkin plier scissor needle tweezer stacker threader vice
    vise finisher floatant torch marker cutter tool twister`),
  // Shop and packet words that say nothing about which material it is.
  filler: wordList(`
    a an and the of by for with in on from fly tying flytying material original waxed premium select
    genuine quality professional new colour size dyed strung carded card pack packet pkg bag box
    spool bottle piece patch each qty inc ltd llc co company farm product outdoor competition brand
    heritage signature series per approx hank skein bulk supply fishing`),
  // Describes a hook, and may be passed over beside a model number, which settles it.
  hookWord: wordList(`
    dry wet nymph streamer jig salt water scud emerger pupa caddis midge shrimp buzzer grub grubber
    curved straight long short heavy strong extra wire eye ring down up gape bend forged point sharp
    sproat limerick perfect trout salmon steelhead bass pike predator stinger egg czech traditional
    classic universal all purpose tapered barb barbed carbon steel chemically sharpened stick terrestrial
    oshaughnessy klinkhamer stainless degree lure sedge hopper big game`),
  other: wordList(`
    hen rooster goose turkey duck brass tungsten lead leadfree glass plastic aluminium slotted
    countersunk round oval flat embossed holographic krystal ultra super hair fur tail wing feather
    skin body belly flank breast back ear foot strip single double treble barbless unwaxed mono gsp
    head chain ice arctic finn craft rubber silicone antron poly nylon rayon thin thick worm ant bee
    pin pine bar cord gut tag stone wood blood glo brite soft hard mini`),
};

/** Words with other roles that, beside a model number, only describe the hook. */
export const DESCRIBES_HOOKS = new Set(
  wordList(
    'hook shank round super ultra mini micro fine xfine standard medium narrow wide light single double treble',
  ),
);
