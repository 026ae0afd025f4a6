import {sizes, space} from '../../theme/spacing.js';
import {typeScale} from '../../theme/typography.js';
import {themedStyles} from '../../theme/useTheme.js';

const {fontFamily, fontSize} = typeScale.body;

export const useInputStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch + 2,
    borderWidth: 1,
    borderRadius: sizes.corner,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.action,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.action,
  },
  invalid: {borderColor: palette.missing},
  pressed: {backgroundColor: palette.pressed},
  // No line height: iOS sets a one-line input's text too low when it has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    fontFamily,
    fontSize,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: sizes.touch * 2, textAlignVertical: 'top'},
  value: {flex: 1, paddingHorizontal: space.sm + space.xs, paddingVertical: space.sm},
  leading: {marginLeft: space.sm + space.xs, marginRight: -space.xs},
  trailing: {marginRight: space.sm},
}));
