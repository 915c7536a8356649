import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Button} from '@components/atoms/Button';
import {Panel} from '@components/atoms/Panel';
import {SplitRow} from '@components/atoms/SplitRow';
import {ListRow} from '@components/molecules/ListRow';
import {strings} from '@constants/languages';
import {MIN_TOUCH_SIZE, SPACING} from '@constants/theme/metrics';
import {
  queryLikelyMatch,
  type ProductOffer,
} from '@db/queries/prices/productSuggestions';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {UnitPrice} from '../../partials/UnitPrice';
import {useProductActions} from '../../useProductActions';

const text = strings.products.match;
/** Keeps a double tap from answering the next pair before it was read. */
const ANSWER_DELAY_MS = 600;

const OfferRow = ({product, cheapestShop}: ProductOffer) => (
  <ListRow
    title={product.name}
    subtitle={cheapestShop?.shopName}
    trailing={
      cheapestShop && (
        <UnitPrice pricePerUnit={cheapestShop.latestPrice} product={product} />
      )
    }
  />
);

/** Asks about one likely pair at a time. */
export const MatchCard = () => {
  const match = useLiveQuery(queryLikelyMatch).data;
  const {mergeIntoTarget, dismissMatch} = useProductActions();
  const [answerableId, setAnswerableId] = useState<number>();
  const shownId = match?.matchId;
  useEffect(() => {
    const timer = setTimeout(() => setAnswerableId(shownId), ANSWER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shownId]);
  if (!match) {
    return null;
  }
  const {source, target, matchId, matchCount} = match;
  const isDelayed = answerableId !== undefined && answerableId !== matchId;
  return (
    <Panel testID="likely-match">
      <SplitRow>
        <AppText role="heading" variant="heading">
          {text.title}
        </AppText>
        {matchCount > 1 && <Badge label={text.remaining(matchCount)} />}
      </SplitRow>
      <AppText variant="caption" color="textMuted">
        {text.reason}
      </AppText>
      <OfferRow {...target} />
      <Divider bold />
      <OfferRow {...source} />
      <View style={styles.buttons}>
        <Button
          label={text.dismiss}
          variant="secondary"
          style={styles.button}
          disabled={isDelayed}
          onPress={() => dismissMatch(matchId)}
        />
        <Button
          label={text.merge}
          variant="accent"
          style={styles.button}
          disabled={isDelayed}
          onPress={() => mergeIntoTarget(source.product, target.product)}
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  button: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE},
});
