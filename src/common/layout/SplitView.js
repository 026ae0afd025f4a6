import {View} from 'react-native';
import {sizes} from '../../theme/spacing.js';
import {useLayout} from '../../theme/useLayout.js';
import {themedStyles} from '../../theme/useTheme.js';

/** `list`, if given, beside the children, which stay mounted when a tablet is turned. */
export function SplitView({list, children}) {
  const styles = useStyles();
  const {fontScale} = useLayout();
  return (
    <View style={styles.panes}>
      {list ? <View style={[styles.list, {width: sizes.listPane * fontScale}]}>{list}</View> : null}
      <View style={styles.detail}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panes: {flex: 1, flexDirection: 'row'},
  list: {borderRightWidth: 1, borderColor: palette.rule},
  detail: {flex: 1},
}));
