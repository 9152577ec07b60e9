import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button';
import Icon from '../components/Icon';
import Notice from '../components/Notice';
import Row from '../components/Row';
import Toggle from '../components/Toggle';
import { useDialogs } from '../components/use-dialogs';
import { DEBUG_DEFAULTS, DIAGNOSTICS_OPT_IN } from '../core/app/prefs';
import { usePref, useServices } from '../global/hooks';
import { colors, space } from '../global/theme';
import Page from '../navigation/Page';
import { version } from '../package.json';
import { browseLicences, LICENCE_GROUPS } from './settings/licences';
import Section from './settings/Section';
import { TRUST_WARNING } from './trust';
import { useStoreRequest } from './use-store-request';

const DEBUG_FLAGS = { collisions: 'Collision shapes', navigation: 'Navigation', fps: 'FPS' };

export default function Settings({ navigation }) {
  const dialogs = useDialogs();
  const owned = useStore(useServices().entitlement.store, (state) => state.owned);
  const { busy, notice, request } = useStoreRequest();
  const [debug, setDebug] = usePref(DEBUG_DEFAULTS);
  const [diagnostics, setDiagnostics] = usePref(DIAGNOSTICS_OPT_IN);

  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={styles.columns}>
        <View style={styles.column}>
          <Section
            icon="bug-outline"
            title="Debug defaults"
            text="What a preview shows when it starts."
          >
            <View>
              {Object.entries(DEBUG_FLAGS).map(([flag, label]) => (
                <Toggle
                  key={flag}
                  label={label}
                  value={debug[flag]}
                  onChange={(on) => setDebug({ ...debug, [flag]: on })}
                />
              ))}
            </View>
          </Section>
          <Section icon="play-circle-outline" title="Game Preview">
            {owned && <Notice tone="success" message="Unlocked on this device." />}
            {!owned && notice && <Notice {...notice} />}
            {!owned && (
              <View style={styles.buttons}>
                <Button
                  label="Unlock"
                  style={styles.button}
                  onPress={() => navigation.navigate('Paywall')}
                />
                <Button
                  kind="quiet"
                  label="Restore Purchases"
                  busy={busy === 'restore'}
                  style={styles.button}
                  onPress={() => request('restore')}
                />
              </View>
            )}
          </Section>
          <Section icon="chart-box-outline" title="Privacy">
            <Toggle
              label="Allow diagnostics"
              hint="This version only stores your choice. It sends nothing."
              value={diagnostics}
              onChange={setDiagnostics}
            />
          </Section>
        </View>
        <View style={styles.column}>
          <Section
            icon="information-outline"
            title={`About Game Editor ${version}`}
            text="This app is an independent, unofficial build. It is not a product of the Godot Foundation, and is not endorsed by it."
          />
          <Section icon="shield-alert-outline" title="Trusted code" text={TRUST_WARNING} />
          <Section
            icon="archive-outline"
            title="Keep backups"
            text="Your projects live only on this device, and removing the app removes them. Use Export ZIP to keep separate backups."
          />
          <Section icon="scale-balance" title="Licence notices">
            <View style={styles.rows}>
              {LICENCE_GROUPS.map((group) => (
                <Row
                  key={group.id}
                  title={group.title}
                  onPress={() => browseLicences(dialogs, group)}
                >
                  <Icon name="chevron-right" color={colors.caption} style={styles.chevron} />
                </Row>
              ))}
            </View>
          </Section>
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  column: { flex: 1, minWidth: 270, maxWidth: 460, gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  rows: { marginHorizontal: -space.sm },
  chevron: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
