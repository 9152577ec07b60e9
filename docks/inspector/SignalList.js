import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import { useDialogs } from '../../components/use-dialogs';
import { connect, disconnect } from '../../core/inspector/connect';
import { signalsOf } from '../../core/inspector/signals';
import { fileName } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { colors, tones } from '../../global/theme';
import ConnectDialog from './dialogs/ConnectDialog';
import SectionTitle from './parts/SectionTitle';
import { useInspectedNodes } from './use-inspector';

function ConnectionRow({ node, connection }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { method, toName, handler, isBroken, madeIn, options } = connection;
  const openMenu = () =>
    dialogs.menu({
      title: `${toName}.${method}`,
      items: [
        handler && {
          label: 'Go to Method',
          icon: 'script-text-outline',
          onPress: () => workspace.open(handler.path, { line: handler.line }),
        },
        {
          label: 'Disconnect',
          icon: 'link-variant-off',
          destructive: true,
          disabled: Boolean(madeIn),
          detail: madeIn && `It is made in ${fileName(madeIn)}`,
          onPress: () => disconnect(workspace, node, connection),
        },
      ],
    });
  const tone = isBroken ? tones.warning : tones.success;
  return (
    <Row
      icon={isBroken ? tone.icon : 'subdirectory-arrow-right'}
      iconColor={tone.color}
      title={method}
      subtitle={isBroken ? `Not found in ${toName}` : [toName, ...options].join(' · ')}
      titleStyle={styles.name}
      style={{ backgroundColor: tone.ground }}
      onPress={openMenu}
    />
  );
}

export default function SignalList({ header }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const [node, ...others] = useInspectedNodes();
  const signals = node && others.length === 0 ? signalsOf(workspace, node) : [];

  async function ask(signal) {
    const request = await dialogs.show((close) => (
      <ConnectDialog node={node} signal={signal} onClose={close} />
    ));
    if (!request) return;
    const { path, line } = connect(workspace, request);
    const action = path && { label: 'Go to Method', onPress: () => workspace.open(path, { line }) };
    dialogs.toast(`Connected to ${request.method}`, { action });
  }

  const renderSignal = ({ item: signal, index }) => (
    <>
      {signal.owner !== signals[index - 1]?.owner && <SectionTitle>{signal.owner}</SectionTitle>}
      <Row
        title={signal.name}
        subtitle={signal.args
          .map(({ name, type }) => (type ? `${name}: ${type}` : name))
          .join(', ')}
        titleStyle={[styles.name, signal.connections.length > 0 && styles.connected]}
        onPress={() => dialogs.attempt(() => ask(signal))}
      />
      {signal.connections.map((connection) => (
        <ConnectionRow key={connection.id} node={node} connection={connection} />
      ))}
    </>
  );

  return (
    <FlatList
      aria-label="Signal list"
      data={signals}
      keyExtractor={(_, index) => String(index)}
      renderItem={renderSignal}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState compact icon="access-point" message="Select one node to connect its signals." />
      }
    />
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 13 },
  connected: { fontWeight: '600', color: colors.heading },
});
