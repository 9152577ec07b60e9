import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../components/IconButton';
import Label from '../components/Label';
import { colors, sizes, space, type } from '../global/theme';

/** The app's logo, or a back button, and a title; `children` sit at the right. */
export default function Header({ title, onBack, children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {onBack ? (
          <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        ) : (
          <Image aria-hidden source={require('../assets/logo.png')} style={styles.logo} />
        )}
        <Label role="heading" style={styles.title}>
          {title}
        </Label>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  bar: {
    height: sizes.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  logo: { width: 30, height: 30, marginLeft: space.sm, borderRadius: 15 },
  title: { ...type.title, flex: 1 },
});
