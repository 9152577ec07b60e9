import { link } from '../../../core/inspector/links';
import { fieldTakes } from '../../../core/inspector/resources';
import DropBox from '../parts/DropBox';
import { boxOf } from '../parts/FieldBox';
import Line from '../parts/Line';
import ResourcePicture from '../parts/ResourcePicture';
import { resourceMenu } from '../resource-menu';
import { useRowWidth } from '../use-inspector';

const ROOM_FOR_PICTURE = 150;
const ROOM_FOR_ICON = 200;

export default function ResourceEditor({ row, editing }) {
  const { field, value, detail } = row;
  const { workspace, dialogs } = editing;
  const hasRoom = useRowWidth() >= (detail?.uri ? ROOM_FOR_PICTURE : ROOM_FOR_ICON);
  const openMenu = () => editing.openMenu(resourceMenu(row, editing));

  function open() {
    if (!detail || detail.isMissing) openMenu();
    else if (detail.opensElsewhere) dialogs.attempt(() => workspace.open(value.value));
    else editing.enter();
  }

  const text = detail?.isMissing ? `Missing: ${detail.title}` : (detail?.title ?? 'Empty');
  return (
    <Line row={row} editing={editing} onMenu={detail ? openMenu : undefined}>
      <DropBox
        {...boxOf(row, editing, text)}
        isFaint={!detail || row.isMixed}
        icon={detail ? undefined : 'plus'}
        leading={detail && hasRoom && <ResourcePicture look={detail} size={26} />}
        accepts={(entry) => fieldTakes(workspace, field, entry)}
        onDrop={(entry) => editing.set(link(entry.path))}
        onPress={open}
        onLongPress={openMenu}
      />
    </Line>
  );
}
