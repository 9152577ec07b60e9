import AnchorsEditor from './editors/AnchorsEditor';
import BitsEditor from './editors/BitsEditor';
import ButtonEditor from './editors/ButtonEditor';
import ChoiceEditor from './editors/ChoiceEditor';
import ColorEditor from './editors/ColorEditor';
import ContainerEditor from './editors/ContainerEditor';
import EventsEditor from './editors/EventsEditor';
import FileEditor from './editors/FileEditor';
import FramesEditor from './editors/FramesEditor';
import NodeEditor from './editors/NodeEditor';
import NumberEditor from './editors/NumberEditor';
import NumbersEditor from './editors/NumbersEditor';
import PictureEditor from './editors/PictureEditor';
import ResourceEditor from './editors/ResourceEditor';
import SourceEditor from './editors/SourceEditor';
import TextEditor from './editors/TextEditor';
import ToggleEditor from './editors/ToggleEditor';
import Line from './parts/Line';
import Pager from './parts/Pager';
import { useEditing } from './use-editing';

// By the names in core/inspector/editors.js. These fill one line, beside Revert.
const LINES = {
  anchors: AnchorsEditor,
  choice: ChoiceEditor,
  color: ColorEditor,
  container: ContainerEditor,
  file: FileEditor,
  flags: BitsEditor,
  layers: BitsEditor,
  number: NumberEditor,
  source: SourceEditor,
  text: TextEditor,
  toggle: ToggleEditor,
  type: SourceEditor,
};
// These lay out the whole row.
const BLOCKS = {
  button: ButtonEditor,
  events: EventsEditor,
  frames: FramesEditor,
  node: NodeEditor,
  numbers: NumbersEditor,
  pager: Pager,
  picture: PictureEditor,
  resource: ResourceEditor,
};

export default function FieldRow({ row }) {
  const editing = useEditing(row);
  const Editor = BLOCKS[row.editor] ?? LINES[row.editor];
  const editor = <Editor row={row} editing={editing} />;
  return BLOCKS[row.editor] ? (
    editor
  ) : (
    <Line row={row} editing={editing}>
      {editor}
    </Line>
  );
}
