import {useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/spacing.js';
import {Notice} from '../display/Notice.js';
import {PermissionDenied} from '../display/PermissionDenied.js';
import {ScannerContext} from '../ScannerContext.js';

/** A viewfinder that asks for the camera and says why it has none. A code held still counts once. */
export function CodeReader({kind, onScan}) {
  const {Scanner, requestCamera} = useContext(ScannerContext);
  const [camera, setCamera] = useState('asking');
  const lastCode = useRef(null);

  useEffect(() => {
    requestCamera().then(allowed => setCamera(allowed ? 'ready' : 'denied'));
  }, [requestCamera]);

  const scanned = code => {
    if (code === lastCode.current) return;
    lastCode.current = code;
    onScan(code);
  };

  if (camera === 'denied') return <PermissionDenied what="the camera" />;
  if (camera === 'none') return <Notice icon="camera-off-outline" title="No camera is available" />;
  return (
    <View style={styles.viewfinder}>
      {camera === 'ready' ? (
        <Scanner
          kind={kind}
          onScan={scanned}
          onUnavailable={() => setCamera('none')}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 240,
    overflow: 'hidden',
    borderRadius: sizes.corner,
    backgroundColor: 'black',
  },
});
