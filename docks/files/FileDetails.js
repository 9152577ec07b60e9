import dayjs from 'dayjs';
import { useCallback, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import { countOf, formatBytes } from '../../core/amounts';
import { findDependants } from '../../core/files/dependants';
import { readDetails } from '../../core/files/details';
import { shownFilesOf, sizeOfAll } from '../../core/files/groups';
import { KIND_LABELS, kindOf, MEDIA_KINDS } from '../../core/files/kinds';
import { fileName, folderOf } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { space, type } from '../../global/theme';
import FileLinks from './FileLinks';
import FilePreview from './FilePreview';
import { useLoaded } from './use-loaded';

export default function FileDetails({ path, actions, onClose }) {
  const workspace = useWorkspace();
  const { catalog, files, tabs } = workspace;
  const [item] = useState(() => catalog.item(path) ?? { path, kind: kindOf(path) });
  const [pixels, setPixels] = useState(null);
  const [repairs, setRepairs] = useState(0);
  const content = useLoaded(useCallback(() => readDetails(files, item), [files, item]));
  const links = useLoaded(
    useCallback(
      () => Promise.all([workspace.catalog.uses(path), findDependants(workspace, [path])]),
      [workspace, path],
    ),
    repairs,
  );
  const [uses = [], users] = links.value ?? [];
  const pathsOf = (missing) => uses.filter((use) => use.missing === missing).map((use) => use.path);
  const [missing, present] = [pathsOf(true), pathsOf(false)];

  const inside = shownFilesOf(catalog, [path]);
  const facts = {
    Kind: `${KIND_LABELS[item.kind]} · ${formatBytes(sizeOfAll(inside))}`,
    Root: item.rootNodeType,
    Holds: item.children && countOf(inside.length, 'file'),
    Pixels: pixels && `${pixels.width} × ${pixels.height}`,
    ...content.value?.facts,
    Folder: folderOf(path),
    Changed: item.modifiedAt && dayjs(item.modifiedAt).format('D MMM YYYY, HH:mm'),
    UID: item.uid,
  };
  const problem =
    (content.error ?? links.error)?.message ?? content.value?.advice ?? catalog.problemOf(path);

  const closing = (action) => (argument) => {
    onClose();
    actions.attempt(() => action(argument));
  };

  return (
    <Dialog
      title={fileName(path)}
      width={580}
      actions={
        MEDIA_KINDS.includes(item.kind)
          ? [
              { label: 'Close', onPress: () => onClose() },
              {
                label: 'Import options',
                kind: 'quiet',
                onPress: closing(() => tabs.inspect(path)),
              },
              actions.fitsScene(path) && {
                label: 'Add to scene',
                onPress: closing(() => actions.addToScene([path])),
              },
            ]
          : []
      }
      onClose={onClose}
    >
      {problem && <Notice tone="warning" message={problem} />}
      {missing.length > 0 && (
        <FileLinks
          title={`Needs ${countOf(missing.length, 'missing file')}`}
          paths={missing}
          onRepair={(name) => actions.repair(path, name).then(() => setRepairs(repairs + 1))}
        />
      )}
      <View style={styles.summary}>
        <FilePreview item={item} onMeasure={setPixels} />
        <View style={styles.facts}>
          {Object.entries(facts)
            .filter(([, value]) => value)
            .map(([label, value]) => (
              <View key={label} accessible style={styles.fact}>
                <Text style={styles.label}>{label}</Text>
                <Text selectable style={styles.value}>
                  {value}
                </Text>
              </View>
            ))}
        </View>
      </View>
      {!users && !links.error && <Skeleton rows={1} />}
      {present.length > 0 && (
        <FileLinks
          title={`Uses ${countOf(present.length, 'file')}`}
          paths={present}
          onOpen={closing(actions.open)}
        />
      )}
      {users && (
        <FileLinks
          title={
            users.length > 0
              ? `Used by ${countOf(users.length, 'file')}`
              : 'No other file refers to it'
          }
          paths={users}
          onOpen={closing(actions.open)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.lg },
  facts: { flex: 1, gap: 6 },
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { ...type.caption, width: 72 },
  value: { ...type.body, flex: 1 },
});
