import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Button from '../components/Button';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Notice from '../components/Notice';
import { useDialogs } from '../components/use-dialogs';
import { useServices } from '../global/hooks';
import { card, colors, dark, space, type } from '../global/theme';
import { useStoreRequest } from './use-store-request';

const BENEFITS = [
  { icon: 'play-circle-outline', text: 'Play your games here, in the real engine' },
  { icon: 'gamepad-variant-outline', text: 'Touch controls and debug overlays' },
  { icon: 'infinity', text: 'Pay once: no subscription, no account' },
];

export default function Paywall({ navigation }) {
  const { entitlement, billing } = useServices();
  const dialogs = useDialogs();
  const owned = useStore(entitlement.store, (state) => state.owned);
  const { busy, notice, request } = useStoreRequest();
  const [price, setPrice] = useState(null);

  useEffect(() => {
    request('getProduct').then((product) => setPrice(product.price));
  }, [request]);

  useEffect(() => {
    if (owned) navigation.goBack();
  }, [owned, navigation]);

  // Nobody is asked to buy before seeing the price.
  const main = price
    ? { label: `Buy for ${price}`, onPress: () => request('buy') }
    : {
        label: busy === 'getProduct' ? 'Asking the store' : 'Try Again',
        onPress: async () => setPrice((await request('getProduct')).price),
      };

  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.card}>
        <View style={styles.art}>
          <Image
            source={require('../assets/examples/platformer2d/cover.png')}
            resizeMode="cover"
            style={styles.cover}
          />
          {billing.standIn && (
            <Notice
              tone="warning"
              icon="flask-outline"
              message={billing.standIn.label}
              style={styles.standIn}
            >
              <IconButton
                icon="tune-variant"
                label="Set the store’s answer"
                color={colors.warning}
                onPress={() =>
                  dialogs.menu({ title: 'The store’s answer', items: billing.standIn.scenarios })
                }
              />
            </Notice>
          )}
        </View>
        <View style={styles.offer}>
          <View style={styles.top}>
            <Text role="heading" style={styles.title}>
              Unlock Game Preview
            </Text>
            <IconButton icon="close" label="Cancel" onPress={navigation.goBack} />
          </View>
          <ScrollView contentContainerStyle={styles.benefits}>
            {BENEFITS.map(({ icon, text }) => (
              <View key={icon} style={styles.benefit}>
                <Icon name={icon} color={colors.accent} />
                <Text style={styles.benefitText}>{text}</Text>
              </View>
            ))}
            <Text style={type.caption}>
              Creating, importing, editing and saving are always free.
            </Text>
          </ScrollView>
          <View style={styles.buttons}>
            {notice && <Notice {...notice} />}
            <Button
              {...main}
              busy={busy === 'buy' || busy === 'getProduct'}
              disabled={busy === 'restore'}
            />
            <Button
              kind="quiet"
              label="Restore Purchases"
              busy={busy === 'restore'}
              disabled={busy === 'buy'}
              onPress={() => request('restore')}
            />
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: colors.page,
  },
  card: { ...card, flex: 1, width: '100%', maxWidth: 800, maxHeight: 344, flexDirection: 'row' },
  art: { flex: 4, justifyContent: 'flex-end', backgroundColor: dark.raised },
  cover: { position: 'absolute', width: '100%', height: '100%' },
  standIn: { margin: space.sm, paddingRight: 0 },
  offer: { flex: 5 },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { ...type.title, flex: 1 },
  benefits: { gap: space.sm, paddingHorizontal: space.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  benefitText: { ...type.body, flex: 1 },
  buttons: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
