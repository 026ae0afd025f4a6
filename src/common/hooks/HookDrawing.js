import {View} from 'react-native';
import Svg, {Ellipse, G, Path} from 'react-native-svg';
import {usePalette} from '../../theme/useTheme.js';
import {CANVAS, hookProfile} from '../../utils/hooks/profile.js';
import {Icon} from '../display/Icon.js';

function Profile({hook, colour, opacity}) {
  const {wires, points, eye, width} = hookProfile(hook);
  return (
    <G opacity={opacity}>
      <Path
        d={wires.join(' ')}
        stroke={colour}
        strokeWidth={width}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      {points.map(point => (
        <Path key={point} d={point} fill={colour} stroke={colour} strokeWidth={0.4} />
      ))}
      <Ellipse {...eye} stroke={colour} strokeWidth={width * 0.75} fill="none" />
    </G>
  );
}

/** A hook in side profile, with `over` laid on it in copper. The words beside it say the same. */
export function HookDrawing({hook, over, width}) {
  const palette = usePalette();
  const size = {width, height: (width * CANVAS.height) / CANVAS.width};
  return (
    <View aria-hidden style={[size, {alignItems: 'center', justifyContent: 'center'}]}>
      {hook.rated ? (
        <Svg {...size} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
          <Profile hook={hook} colour={palette.ink} opacity={over ? 0.55 : 1} />
          {over?.rated ? <Profile hook={over} colour={palette.copper} opacity={0.9} /> : null}
        </Svg>
      ) : (
        <Icon name="help-circle-outline" tone="muted" />
      )}
    </View>
  );
}
