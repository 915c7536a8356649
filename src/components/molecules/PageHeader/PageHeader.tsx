import {faBarsStaggered} from '@fortawesome/free-solid-svg-icons/faBarsStaggered';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {DrawerStatusContext} from '@react-navigation/drawer';
import {DrawerActions} from '@react-navigation/native';
import {use, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {MAX_HEADLINE_SCALE, TEXT_STYLES} from '@constants/theme/typography';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {RunwayPill} from '../RunwayPill';

export interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Defaults to the runway pill. */
  trailing?: ReactNode;
}

/** The width of the leading button, a short pill and the gaps, until the titles are measured. */
const ESTIMATED_CONTROLS_WIDTH = 175;
/** The mean width of an extra-bold letter in Inter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.58;
const MIN_LEAD_SUBTITLE_WIDTH = 180;
const MIN_BODY_SUBTITLE_WIDTH = 160;

const getTitleVariant = (
  title: string,
  availableWidth: number,
  isTopLevel: boolean,
) => {
  const variants = ['display', 'title', 'figure'] as const;
  const maxFontSize = availableWidth / (title.length * LETTER_WIDTH_RATIO);
  return (
    variants
      .slice(isTopLevel ? 0 : 1)
      .find(variant => TEXT_STYLES[variant].fontSize <= maxFontSize) ??
    'heading'
  );
};

const getSubtitleVariant = (availableWidth: number, isTopLevel: boolean) => {
  if (isTopLevel && availableWidth >= MIN_LEAD_SUBTITLE_WIDTH) {
    return 'lead';
  }
  return availableWidth >= MIN_BODY_SUBTITLE_WIDTH ? 'body' : 'caption';
};

/** Leads with the menu button inside the drawer, and with a back button elsewhere. */
export const PageHeader = ({
  title,
  subtitle,
  trailing = <RunwayPill />,
}: PageHeaderProps) => {
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const [titlesWidth, setTitlesWidth] = useState(
    width - ESTIMATED_CONTROLS_WIDTH,
  );
  const availableWidth = titlesWidth / Math.min(fontScale, MAX_HEADLINE_SCALE);
  const isTopLevel = use(DrawerStatusContext) !== undefined;
  return (
    <View style={styles.header}>
      {isTopLevel ? (
        <IconButton
          icon={faBarsStaggered}
          color="menuIcon"
          size={24}
          label={strings.common.openMenu}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton
          icon={faChevronLeft}
          size={22}
          label={strings.common.back}
          onPress={navigation.goBack}
        />
      )}
      <View
        // A hidden screen reports a width of zero.
        onLayout={({nativeEvent}) =>
          setTitlesWidth(nativeEvent.layout.width || titlesWidth)
        }
        style={styles.titles}>
        <AppText
          role="heading"
          variant={getTitleVariant(title, availableWidth, isTopLevel)}
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
          numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={getSubtitleVariant(availableWidth, isTopLevel)}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 80,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
  },
  titles: {flex: 1, marginRight: SPACING.xs},
});
