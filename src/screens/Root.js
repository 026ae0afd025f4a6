import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {ToastProvider} from '../common/display/Toast.js';
import {themedStyles, useScheme} from '../theme/useTheme.js';
import {CrashBoundary} from './navigation/CrashBoundary.js';
import {RootNavigator} from './navigation/RootNavigator.js';
import {StoreGate} from './StoreGate.js';

// The tab bar keeps clear of the bottom edge itself, so that its colour runs under the home bar.
const EDGES = ['top', 'left', 'right'];

export function Root({api}) {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <SafeAreaView edges={EDGES} style={styles.page}>
          <StoreGate api={api}>
            <CrashBoundary onError={api.crashReports.report}>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </CrashBoundary>
          </StoreGate>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(palette => ({page: {flex: 1, backgroundColor: palette.page}}));
