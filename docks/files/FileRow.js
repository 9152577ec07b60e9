import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import TreeRow from '../../components/TreeRow';
import { foldersAbove } from '../../core/files/groups';
import { fileName, folderOf } from '../../core/projects/res-paths';
import { colors, type } from '../../global/theme';
import { describeItem } from './describe-item';
import FileMark from './FileMark';

const NARROW_WIDTH = 200;
const [INDENT, NARROW_INDENT] = [14, 8];
const MAX_INDENT_SHARE = 0.3;
// A flat list has no fold arrows, so its rows take that room back.
const FLAT_INSET = -10;

export default function FileRow({ item, width, isFlat, isMain, isOpen, selecting, ...props }) {
  const isFolder = item.kind === 'folder';
  const isNarrow = width < NARROW_WIDTH;
  const indent = foldersAbove(item.path).length * (isNarrow ? NARROW_INDENT : INDENT);
  const name = fileName(item.path);
  const description = describeItem(item, isMain);
  const detail = isFlat
    ? folderOf(item.path)
    : (!isFolder || item.ignored || item.problem) && description;
  return (
    <TreeRow
      inset={isFlat ? FLAT_INSET : Math.min(indent, width * MAX_INDENT_SHARE)}
      folded={isFolder && !isFlat ? !isOpen : undefined}
      leading={
        <FileMark
          item={item}
          size={isNarrow ? 20 : 26}
          isMain={isMain}
          checked={selecting && props.selected}
        />
      }
      title={name}
      titleStyle={item.ignored && styles.ignored}
      hint={description}
      detail={
        detail && <Label style={[type.caption, isMain && !isFlat && styles.main]}>{detail}</Label>
      }
      {...props}
    >
      {props.selected && !selecting && !isNarrow && (
        <IconButton icon="dots-horizontal" label={`Actions for ${name}`} onPress={props.onMenu} />
      )}
    </TreeRow>
  );
}

const styles = StyleSheet.create({
  ignored: { color: colors.caption },
  main: { color: colors.accentStrong },
});
