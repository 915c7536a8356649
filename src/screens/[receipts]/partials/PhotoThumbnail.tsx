import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import type {Receipt} from '@domain/receipts/receipt';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {createStylesHook} from '@hooks/useColors';
import {useStoredImage} from './useStoredImage';

const text = strings.receipts.detail;

export const PhotoThumbnail = ({receipt}: {receipt: Receipt}) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {data: image} = useStoredImage(receipt.imagePath);
  if (receipt.imagePath === null) {
    return null;
  }
  return (
    <Touchable
      aria-label={text.viewPhoto}
      onPress={() =>
        navigation.navigate('ReceiptPhoto', {receiptId: receipt.id})
      }
      style={styles.frame}>
      {image && (
        <Image
          source={{uri: image.uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {image === null && (
        <AppText color="textMuted" isCentered>
          {text.missingFile}
        </AppText>
      )}
      <View style={styles.expandIcon}>
        <Icon icon={faExpand} color="accent" size={14} />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  frame: {
    justifyContent: 'center',
    height: 160,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.chip,
  },
  expandIcon: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    padding: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
