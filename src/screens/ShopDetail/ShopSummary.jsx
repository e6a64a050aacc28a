import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/atoms/AppText/AppText';
import Avatar from '../../components/atoms/Avatar/Avatar';
import Icon from '../../components/atoms/Icon/Icon';
import Touchable from '../../components/atoms/Touchable/Touchable';
import { useTranslation } from '../../i18n';
import { joinLabel } from '../../utils/accessibility';
import { useStyles } from './styles';

const AVATAR_SIZE = 56;
// A memo of this many characters always fits the collapsed line at the default text size.
const SHORT_MEMO_LENGTH = 15;

/** The shop's photo, name and memo. The text is collapsed until tapped, to keep the first order on screen. */
export default function ShopSummary({ shop }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const avatar = <Avatar shop={shop} size={AVATAR_SIZE} />;
  const mayOverflow = shop.memo.length > SHORT_MEMO_LENGTH || shop.memo.includes('\n');

  return (
    <View style={styles.summary}>
      {shop.photoId ? (
        <Touchable
          label={t('photo.view')}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: shop.photoId })}
        >
          {avatar}
        </Touchable>
      ) : (
        avatar
      )}
      <ScrollView scrollEnabled={isExpanded} style={styles.summaryScroll}>
        <Touchable
          testID="shop-summary"
          label={joinLabel(shop.name, shop.memo)}
          accessibilityHint={t('shop.expandMemo')}
          aria-expanded={isExpanded}
          style={[styles.summaryText, { minHeight: AVATAR_SIZE }]}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <AppText variant="title" color="onHeader" isBold numberOfLines={isExpanded ? undefined : 2}>
            {shop.name}
          </AppText>
          {shop.memo !== '' && (
            <View style={styles.memo}>
              <AppText
                variant="footnote"
                color="onHeader"
                numberOfLines={isExpanded ? undefined : 1}
                style={styles.memoText}
              >
                {isExpanded ? shop.memo : shop.memo.replace(/\n+/g, ' / ')}
              </AppText>
              {mayOverflow && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} color="onHeader" />}
            </View>
          )}
        </Touchable>
      </ScrollView>
    </View>
  );
}
