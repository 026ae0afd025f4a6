import {CommonActions, StackActions} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../common/display/EmptyState.js';
import {SplitView} from '../../common/layout/SplitView.js';
import {useLayout} from '../../theme/useLayout.js';
import {OpenContext, OpenedContext} from './listContext.js';
import {SCREENS} from './routes.js';

const Stack = createNativeStackNavigator();

const replaceDetail = (name, params) => state =>
  state.routes.length === 1
    ? StackActions.push(name, params)
    : CommonActions.reset({...state, index: 1, routes: [state.routes[0], {name, params}]});

function Panes({list, state, navigation, children}) {
  const {twoPanes} = useLayout();
  const {dispatch} = navigation;
  const open = useCallback((name, params) => dispatch(replaceDetail(name, params)), [dispatch]);
  return (
    <OpenContext value={open}>
      <OpenedContext value={twoPanes ? state.routes[1] : undefined}>
        <SplitView list={twoPanes ? list : null}>{children}</SplitView>
      </OpenedContext>
    </OpenContext>
  );
}

function FirstScreen({list, tab: {icon, prompt}}) {
  const {twoPanes} = useLayout();
  if (!twoPanes) return list;
  return (
    <View style={styles.prompt}>
      <EmptyState icon={icon} title={prompt} />
    </View>
  );
}

/** A tab: its list, and a stack of screens that covers the list or, on a tablet, sits beside it. */
export function TabStack({tab}) {
  const [list] = useState(<tab.List />); // One element, so that navigating does not redraw the list.
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      layout={props => <Panes list={list} {...props} />}>
      <Stack.Screen name="List">{() => <FirstScreen list={list} tab={tab} />}</Stack.Screen>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({prompt: {flex: 1, justifyContent: 'center'}});
