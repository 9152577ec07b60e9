import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../components/use-keyboard-height';
import { colors } from '../global/theme';
import Header from './Header';

/** A screen with the header on top, and a body that keeps clear of notches and the keyboard. */
export default function Page({ title, onBack, actions, children }) {
  const { left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(useKeyboardHeight(), bottom);
  return (
    <View style={styles.page}>
      <Header title={title} onBack={onBack}>
        {actions}
      </Header>
      <View style={[styles.page, { paddingLeft: left, paddingRight: right, paddingBottom }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
