import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, sizes } from '../global/theme';

/** Decoration only: the control around it carries the label. */
export default function Icon({ name, size = sizes.icon, color = colors.heading, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
