import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../../common/display/Icon.js';
import {Text} from '../../common/display/Text.js';
import {HookDrawing} from '../../common/hooks/HookDrawing.js';
import {Block} from '../../common/layout/Block.js';
import {selectCatalogue} from '../../store/hooks/catalogue.js';
import {space} from '../../theme/spacing.js';
import {useLayout} from '../../theme/useLayout.js';
import {themedStyles} from '../../theme/useTheme.js';
import {hookName} from '../../utils/hooks/names.js';
import {traitText} from '../../utils/hooks/traits.js';
import {capitalised} from '../../utils/text/phrases.js';
import {DetailPage} from '../navigation/DetailPage.js';
import {RATING_CHOICES} from './hookChoices.js';

const ROWS = [
  ...RATING_CHOICES,
  {name: 'barbless', label: 'Barb'},
  {name: 'finish', label: 'Finish'},
];
const DRAWING_WIDTH = 112;

export function HookCompareScreen({route}) {
  const styles = useStyles();
  const {fontScale} = useLayout();
  const {byId} = useSelector(selectCatalogue);
  const hooks = route.params.hookIds.map(id => byId.get(id));
  // The pinned labels line up with the scrolling cells only if every row has a set height.
  const head = [styles.cell, {height: 80 + 68 * fontScale}];
  const cell = [styles.cell, {height: 16 + 46 * fontScale}];
  const differs = (hook, name) => hook[name] !== hooks[0][name];

  const renderHook = hook => (
    <View key={hook.id} testID="column" style={[styles.column, {width: 138 * fontScale}]}>
      <View style={head}>
        <HookDrawing hook={hook} width={DRAWING_WIDTH} />
        <Text variant="detail" bold numberOfLines={3}>
          {hookName(hook)}
        </Text>
      </View>
      {ROWS.map(({name, label}) => {
        const value = capitalised(traitText(hook, name));
        const marked = differs(hook, name);
        return (
          <View key={name} style={[cell, styles.value, marked && styles.marked]}>
            {marked ? <Icon name="rhombus-medium" size={16} tone="copper" /> : null}
            <Text
              variant="detail"
              bold={marked}
              numberOfLines={2}
              style={styles.words}
              accessibilityLabel={`${label}: ${value}${marked ? ', differs' : ''}`}>
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );

  return (
    <DetailPage title="Compare">
      <ScrollView tabIndex={0}>
        <View style={styles.table}>
          <View style={[styles.labels, {width: 82 * fontScale}]}>
            <View style={head} />
            {ROWS.map(({name, label}) => (
              <View key={name} style={cell}>
                <Text variant="detail" tone="muted">
                  {label}
                </Text>
              </View>
            ))}
          </View>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.columns}>
            {hooks.map(renderHook)}
          </ScrollView>
        </View>
        <Block>
          <Text variant="detail" tone="muted">
            Marked cells differ from the {hookName(hooks[0])}. The drawings share one scale.
          </Text>
        </Block>
      </ScrollView>
    </DetailPage>
  );
}

const useStyles = themedStyles(palette => ({
  table: {flexDirection: 'row'},
  labels: {borderRightWidth: 1, borderColor: palette.outline},
  columns: {flexGrow: 1},
  column: {
    flexGrow: 1,
    backgroundColor: palette.card,
    borderRightWidth: 1,
    borderColor: palette.rule,
  },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  value: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start'},
  marked: {backgroundColor: palette.substituteWash},
  words: {flex: 1},
}));
