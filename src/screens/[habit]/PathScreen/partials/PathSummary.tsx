import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Panel} from '@components/atoms/Panel';
import {SegmentBar} from '@components/atoms/SegmentBar';
import type {ColorName} from '@constants/colors/colors';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {isStepDone, type StepState, type StepStatus} from '@domain/habit/path';

const text = strings.path;

const SEGMENT_COLORS: Record<StepState, ColorName> = {
  locked: 'brandHighlight',
  suggested: 'brandHighlight',
  done_assisted: 'accentMuted',
  mastered: 'accent',
};

export const PathSummary = ({steps}: {steps: StepStatus[]}) => {
  const masteredSteps = steps.filter(({state}) => state === 'mastered');
  return (
    <Panel tone="brand" style={styles.card}>
      <View style={styles.topLine}>
        <View accessible style={styles.count}>
          <AppText color="onBrandMuted">{text.doneCaption}</AppText>
          <AppText variant="display" color="accent">
            {text.doneCount(steps.filter(isStepDone).length, steps.length)}
          </AppText>
        </View>
        <Badge tone="brand" label={text.masteredCount(masteredSteps.length)} />
      </View>
      <SegmentBar segments={steps.map(({state}) => SEGMENT_COLORS[state])} />
      <AppText variant="caption" color="onBrandMuted">
        {text.masteryRule}
      </AppText>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.xl},
  topLine: {flexDirection: 'row', alignItems: 'flex-start'},
  count: {flex: 1},
});
