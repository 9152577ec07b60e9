import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import { fileChoices, thumbnailUri } from '../../../core/files/choices';
import { variant } from '../../../core/formats/variant';
import { fileFits } from '../../../core/inspector/file-types';
import {
  framesFromFiles,
  framesFromSheet,
  withDuration,
} from '../../../core/inspector/sprite-frames';
import { moved, replaced, without } from '../../../core/inspector/values/arrays';
import { fileName } from '../../../core/projects/res-paths';
import FilePicker from '../../../components/FilePicker';
import { space, type } from '../../../global/theme';
import ImagesDialog from '../dialogs/ImagesDialog';
import { askNumber } from '../dialogs/NumberPad';
import SheetDialog from '../dialogs/SheetDialog';
import ResourcePicture from '../parts/ResourcePicture';
import Tile, { GRID } from '../parts/Tile';

const DURATIONS = { low: 0.01, high: 1000 };
const TILE = 48;

/** The frames of one SpriteFrames animation. */
export default function FramesEditor({ row: { detail: frames }, editing }) {
  const { workspace, dialogs } = editing;
  const change = (edit) => editing.set((old) => variant('Array', edit(old.value)));

  async function addFiles() {
    const items = fileChoices(workspace, {
      accept: (entry) => fileFits(workspace, entry, 'Texture2D'),
    });
    const paths = await dialogs.show((close) => <ImagesDialog items={items} onClose={close} />);
    if (paths) change((old) => [...old, ...framesFromFiles(paths)]);
  }

  async function addSheet() {
    const items = fileChoices(workspace, { accept: (entry) => thumbnailUri(workspace, entry) });
    const path = await dialogs.show((close) => (
      <FilePicker title="Sprite Sheet" items={items} onClose={close} />
    ));
    if (!path) return;
    const cut = await dialogs.show((close) => (
      <SheetDialog title={fileName(path)} uri={workspace.files.uri(path)} onClose={close} />
    ));
    if (cut) change((old) => [...old, ...framesFromSheet(path, cut.grid, cut.cells)]);
  }

  async function askDuration(index) {
    const part = { number: frames[index].duration, range: DURATIONS };
    const number = (await askNumber(dialogs, { title: 'Duration, in frames', part }))?.number;
    if (number) change((old) => replaced(old, index, withDuration(old[index], number)));
  }

  const openAddMenu = () =>
    dialogs.menu({
      title: 'Add Frames',
      items: [
        { label: 'From Files', icon: 'image-multiple-outline', onPress: addFiles },
        { label: 'From a Sprite Sheet', icon: 'grid', onPress: addSheet },
      ],
    });

  function openFrameMenu(index) {
    const move = (distance) => () => change((old) => moved(old, index, distance));
    const duplicate = () =>
      change((old) => old.flatMap((frame, i) => (i === index ? [frame, frame] : [frame])));
    dialogs.menu({
      title: `Frame ${index}: ${frames[index].title}`,
      items: [
        index > 0 && { label: 'Move Earlier', icon: 'arrow-left', onPress: move(-1) },
        index < frames.length - 1 && { label: 'Move Later', icon: 'arrow-right', onPress: move(1) },
        { label: 'Duration', icon: 'timer-outline', onPress: () => askDuration(index) },
        { label: 'Duplicate', icon: 'content-duplicate', onPress: duplicate },
        { label: 'Remove', destructive: true, onPress: () => change((old) => without(old, index)) },
      ],
    });
  }

  return (
    <View style={[GRID, styles.frames]}>
      {frames.map((frame, index) => (
        <Tile
          key={index}
          label={`Frame ${index}`}
          badge={frame.duration === 1 ? String(index) : `${index} ×${frame.duration}`}
          style={styles.tile}
          onPress={() => openFrameMenu(index)}
        >
          <ResourcePicture look={frame} size={TILE - 6} />
        </Tile>
      ))}
      <Tile
        label="Add Frames"
        style={frames.length > 0 ? styles.tile : styles.first}
        onPress={openAddMenu}
      >
        <Icon name="image-plus" />
        {frames.length === 0 && <Label style={type.label}>Add Frames</Label>}
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  frames: { paddingVertical: 2 },
  tile: { width: TILE, height: TILE },
  first: { flex: 1, flexDirection: 'row', gap: space.xs },
});
