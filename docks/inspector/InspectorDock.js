import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import PillTabs from '../../components/PillTabs';
import { useDialogs } from '../../components/use-dialogs';
import { useScrollLock } from '../../components/use-scroll-lock';
import { useWorkspace } from '../../global/hooks';
import { colors, space } from '../../global/theme';
import Breadcrumb from './Breadcrumb';
import GroupList from './GroupList';
import InspectorHeader from './InspectorHeader';
import PropertyList from './PropertyList';
import SignalList from './SignalList';
import { useInspector, useRowWidth, WIDE, WidthContext } from './use-inspector';

const TABS = [
  { value: 'properties', label: 'Properties', icon: 'tune-variant', List: PropertyList },
  { value: 'signals', label: 'Signals', icon: 'access-point', List: SignalList },
  { value: 'groups', label: 'Groups', icon: 'tag-outline', List: GroupList },
];

function Pages({ crumbs }) {
  const { inspector } = useWorkspace();
  const chosen = useInspector((state) => state.tab);
  const isFiltered = useInspector((state) => state.query !== '' || state.changedOnly);
  const isWide = useRowWidth() >= WIDE;
  const offsets = useMemo(() => new Map(), []);
  const crumb = crumbs.at(-1);
  // Nodes of one class share a list, so that it stays at the same property from one to the next.
  const place = crumb.nodes > 0 ? String(crumb.className) : crumb.id;
  const { value, List } = TABS.find((tab) => crumb.nodes > 0 && tab.value === chosen) ?? TABS[0];
  const canFilter = List === PropertyList;
  const tabs = TABS.map(({ icon, ...tab }) => (isWide ? tab : { ...tab, icon, iconOnly: true }));

  let header = crumbs.length > 2 ? <Breadcrumb crumbs={crumbs} /> : null;
  if (crumb.nodes > 0 && !(canFilter && isFiltered)) {
    header = (
      <PillTabs fill tabs={tabs} value={value} style={styles.tabs} onChange={inspector.setTab} />
    );
  }
  return (
    <View key={place} style={styles.dock}>
      <InspectorHeader crumbs={crumbs} canFilter={canFilter} />
      <List crumb={crumb} place={place} header={header} offsets={offsets} />
    </View>
  );
}

export default function InspectorDock() {
  const { inspector } = useWorkspace();
  const crumbs = useInspector((state) => state.crumbs);
  const [width, setWidth] = useState(0);
  useEffect(() => inspector.watch(), [inspector]);

  // A held finger opens a menu, and must not tap that when it lifts.
  const dialogs = useDialogs();
  const view = useRef(null);
  const hasDialog = useCallback(() => dialogs.store.getState().stack.length > 0, [dialogs]);
  useScrollLock(view, hasDialog);

  return (
    <View
      ref={view}
      role="region"
      aria-label="Inspector"
      style={styles.dock}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * space.xs)}
    >
      <WidthContext value={width}>
        {crumbs.length > 0 ? (
          <Pages crumbs={crumbs} />
        ) : (
          <EmptyState compact icon="tune-variant" message="Select a node to see its properties." />
        )}
      </WidthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  tabs: { justifyContent: 'center', marginHorizontal: space.xs },
});
