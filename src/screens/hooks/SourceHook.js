import {StyleSheet, View} from 'react-native';
import {Text} from '../../common/display/Text.js';
import {HookDrawing} from '../../common/hooks/HookDrawing.js';
import {space} from '../../theme/spacing.js';
import {useLayout} from '../../theme/useLayout.js';
import {traitsText} from '../../utils/hooks/traits.js';
import {capitalised} from '../../utils/text/phrases.js';
import {HookMarks} from './HookRow.js';

export function SourceHook({hook, holdings}) {
  const {fontScale} = useLayout();
  return (
    <View style={styles.source}>
      <HookDrawing hook={hook} width={124} />
      <View style={[styles.words, {flexBasis: 190 * fontScale}]}>
        {hook.use ? <Text bold>{capitalised(hook.use)}</Text> : null}
        <Text variant="detail" tone="muted">
          {capitalised(traitsText(hook, ['shankX', 'wireX', 'gapeClass', 'eye', 'barbless']))}
        </Text>
        <HookMarks hook={hook} holdings={holdings} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  source: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
  words: {flexGrow: 1, flexShrink: 1},
});
