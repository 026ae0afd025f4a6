// The files' names, which are also the fonts' PostScript names, so they serve both platforms.
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  bold: 'AtkinsonHyperlegibleNext-Bold',
};

export const typeScale = {
  detail: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 18, lineHeight: 26},
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 30},
  verdict: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 38},
};

export const MAX_FONT_SCALE = 2;
