import { Text } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE, type } from '../global/theme';

/** One line of text inside a control or row of fixed height. */
export default function Label({ style, ...props }) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      style={[type.body, style]}
      {...props}
    />
  );
}
