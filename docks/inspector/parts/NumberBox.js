import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatNumber } from '../../../core/inspector/values/numbers';
import { nudgeNumber, scrubNumber } from '../../../core/inspector/values/scrubbing';
import FieldBox from './FieldBox';
import { useScrub } from './use-scrub';

const TIGHT_DIGITS = 4;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * One number: tap for the pad, drag sideways to scrub. `changeTo(number)` gives the change to make;
 * a drag keeps the one from when the finger went down.
 */
export default function NumberBox({
  part,
  changeTo,
  editing,
  text,
  style,
  onPress,
  onLongPress,
  ...props
}) {
  const { gesture, isActive, unlessDragged } = useScrub(() => ({
    ...editing.startGesture(),
    move: (distance) => editing.preview(changeTo(scrubNumber(part, distance))),
  }));
  const { suffix } = part.range;
  const unit = suffix === '°' || !suffix ? suffix : part.label ? '' : ` ${suffix}`;
  const nudge = ({ nativeEvent }) =>
    editing.set(changeTo(nudgeNumber(part, nativeEvent.actionName === 'increment' ? 1 : -1)));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <FieldBox
          text={text ?? formatNumber(part.number, props.isTight ? TIGHT_DIGITS : undefined) + unit}
          isMarked={isActive}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={nudge}
          onPress={unlessDragged(onPress)}
          onLongPress={onLongPress && unlessDragged(onLongPress)}
          {...props}
        />
      </View>
    </GestureDetector>
  );
}
