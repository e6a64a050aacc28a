import { FlashList } from '@shopify/flash-list';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../components/atoms/AppText/AppText';
import IconButton from '../../components/atoms/IconButton/IconButton';
import PhotoImage from '../../components/atoms/PhotoImage/PhotoImage';
import PhraseText from '../../components/atoms/PhraseText/PhraseText';
import { useTranslation } from '../../i18n';
import { selectPhoto, selectShop, selectUsualOrders } from '../../store/selectors';
import { useNotebookStore } from '../../store/StoreContext';
import { useServices } from '../../utils/ServicesContext';
import { useListContentStyle } from '../shared/useListContentStyle';
import { useStyles } from './styles';

// A taller photo is letterboxed, so that it cannot push the next order far off screen.
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;

function CounterOrder({ order }) {
  const styles = useStyles();
  const photo = useNotebookStore((state) => selectPhoto(state, order.photoId));
  return (
    <View accessible testID="counter-order" style={styles.order}>
      <PhraseText text={order.content} variant="counter" isBold maxFontSizeMultiplier={1.25} />
      {order.memo !== '' && (
        <AppText variant="title" color="textSecondary">
          {order.memo}
        </AppText>
      )}
      {photo && (
        <PhotoImage
          isFullSize
          photoId={photo.id}
          style={[styles.photo, { aspectRatio: Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO) }]}
        />
      )}
    </View>
  );
}

function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Params: `shopId`. Close is the only control, so the phone can be handed to staff. */
export default function CounterViewScreen({ navigation, route }) {
  const { shopId } = route.params;
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { system } = useServices();
  const shopName = useNotebookStore((state) => selectShop(state, shopId).name);
  const orders = useNotebookStore(useShallow((state) => selectUsualOrders(state, shopId)));

  useEffect(() => system.keepScreenAwake(), [system]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="auto" />
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="headline"
          color="textSecondary"
          isBold
          numberOfLines={1}
          style={styles.shopName}
        >
          {shopName}
        </AppText>
        <IconButton
          icon="close"
          color="primary"
          background="primaryTint"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <FlashList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <CounterOrder order={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={contentStyle}
      />
    </View>
  );
}
