import {FlatList} from 'react-native';

/** A virtualised list that draws about one screen first, and takes taps with the keyboard up. */
export function List(props) {
  return (
    <FlatList
      initialNumToRender={12}
      maxToRenderPerBatch={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
