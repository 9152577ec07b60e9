import { View } from 'react-native';
import { nodeColors } from '../global/theme';
import Icon from './Icon';

const INDENT = 14;
const MAX_INDENT = 140;

const renderLeading = ({ icon, family, depth = 0 }) => (
  <View style={{ paddingLeft: Math.min(depth * INDENT, MAX_INDENT) }}>
    <Icon name={icon} size={20} color={nodeColors[family]} />
  </View>
);

/** Like `dialogs.pick`, for items that have a `family` and, in a hierarchy, a `depth`. */
export const pickFromTree = (dialogs, props) => dialogs.pick({ renderLeading, ...props });
