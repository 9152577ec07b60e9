import { View } from 'react-native';
import { useDropTarget } from '../../../global/drop-targets';
import FieldBox from './FieldBox';

/** A FieldBox that also takes a file dragged out of the file dock. */
export default function DropBox({ accepts, onDrop, text, ...props }) {
  const { ref, isOver, isOffered } = useDropTarget({ accepts, onDrop });
  return (
    <View ref={ref} collapsable={false}>
      <FieldBox isMarked={isOffered} text={isOver ? 'Drop to assign' : text} {...props} />
    </View>
  );
}
