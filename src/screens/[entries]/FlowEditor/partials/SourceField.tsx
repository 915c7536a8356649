import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {TextField} from '@components/molecules/TextField';
import {SPACING} from '@constants/theme/metrics';
import type {RecentSource} from '@db/queries/recentFlows';
import {normalizeText} from '@domain/text/normalizeText';
import type {FlowSchemaForm} from '../useFlowForm';

interface SourceFieldProps extends Pick<
  FlowSchemaForm,
  'control' | 'setValue'
> {
  label: string;
  placeholder: string;
  recentSources: readonly RecentSource[];
}

const MAX_CHIP_COUNT = 8;

/** A text field over the recent sources, which narrow to those that contain its text. */
export const SourceField = memo(
  ({control, setValue, recentSources, ...textProps}: SourceFieldProps) => {
    const typedSource = normalizeText(useWatch({control, name: 'source'}));
    const isComplete = recentSources.some(
      ({normalizedSource}) => normalizedSource === typedSource,
    );
    const shownSources = recentSources
      .filter(
        ({normalizedSource}) =>
          isComplete || normalizedSource.includes(typedSource),
      )
      .slice(0, MAX_CHIP_COUNT);
    return (
      <View>
        <TextField control={control} name="source" {...textProps} />
        {shownSources.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scroll}
            contentContainerStyle={styles.chips}>
            {shownSources.map(({source, normalizedSource}) => (
              <Chip
                key={normalizedSource}
                label={source}
                isSelected={normalizedSource === typedSource}
                onPress={() =>
                  setValue('source', source, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </ScrollView>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  scroll: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    marginHorizontal: -SPACING.lg,
  },
  chips: {gap: 6, paddingHorizontal: SPACING.lg},
});
