import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FaultBoundary from '../../components/FaultBoundary';
import PillTabs from '../../components/PillTabs';
import FilesDock from '../../docks/files/FilesDock';
import SceneTreeDock from '../../docks/scene-tree/SceneTreeDock';
import { colors, space } from '../../global/theme';

const TABS = [
  { value: 'scene', label: 'Scene' },
  { value: 'files', label: 'Files' },
];

/** The scene tree and the files: stacked where there is height for both, else as two tabs. */
export default memo(function LeftDock({ stacked }) {
  const [tab, setTab] = useState('scene');
  const paneStyle = (name) => (stacked || tab === name ? styles.pane : styles.away);
  return (
    <>
      {!stacked && <PillTabs fill tabs={TABS} value={tab} onChange={setTab} style={styles.tabs} />}
      <View style={paneStyle('scene')}>
        <FaultBoundary>
          <SceneTreeDock />
        </FaultBoundary>
      </View>
      <View style={[paneStyle('files'), stacked && styles.below]}>
        <FaultBoundary>
          <FilesDock />
        </FaultBoundary>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  tabs: { marginHorizontal: 6 },
  pane: { flex: 1, overflow: 'hidden' },
  away: { display: 'none' },
  below: { borderTopWidth: space.xs, borderColor: colors.divider },
});
