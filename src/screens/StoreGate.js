import {useEffect, useState} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {Provider} from 'react-redux';
import {Button} from '../common/controls/Button.js';
import {EmptyState} from '../common/display/EmptyState.js';
import {startBackgroundWork} from '../store/backgroundWork.js';
import {openStore} from '../store/openStore.js';
import {usePalette} from '../theme/useTheme.js';

/** Shows its children once the saved bench has been read, and Retry if it could not be. */
export function StoreGate({api, children}) {
  const palette = usePalette();
  const [{store, error}, setOutcome] = useState({});

  useEffect(() => {
    if (store) return startBackgroundWork(store, api);
    if (error) return;
    openStore(api).then(
      opened => setOutcome({store: opened}),
      failure => setOutcome({error: failure}),
    );
  }, [api, store, error]);

  if (store) return <Provider store={store}>{children}</Provider>;
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      {error ? (
        <EmptyState
          icon="database-alert-outline"
          title="Your bench could not be opened"
          message={`${error.message}\nNothing has been changed or erased.`}>
          <Button label="Retry" onPress={() => setOutcome({})} />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label="Opening your bench" size="large" color={palette.action} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({centre: {flexGrow: 1, justifyContent: 'center'}});
