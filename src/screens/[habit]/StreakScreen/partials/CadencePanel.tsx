import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {CADENCES} from '@domain/settings/settings';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useChangeCadence} from '@hooks/useChangeCadence';

const text = strings.streak;
const CADENCE_OPTIONS = CADENCES.map(value => ({
  value,
  label: strings.onboarding.cadences[value].title,
}));

export const CadencePanel = () => {
  const navigation = useAppNavigation();
  const changeCadence = useChangeCadence();
  const settings = useAppStore(state => state.settings);
  return (
    <>
      <SectionTitle title={strings.settings.cadence} />
      <RowGroup>
        <View style={styles.picker}>
          <ChipGroup
            label={strings.settings.cadence}
            options={CADENCE_OPTIONS}
            value={settings.cadence}
            onChange={changeCadence}
          />
          <AppText variant="caption" color="textMuted">
            {text.cadenceHint}
          </AppText>
        </View>
        <ListRow
          icon={faBell}
          tint="gold"
          title={text.reminder}
          subtitle={
            settings.areRemindersEnabled
              ? text.reminderTime(
                  strings.settings.hour(settings.reminderHour),
                  settings.cadence,
                )
              : text.reminderOff
          }
          onPress={() => navigation.popTo('Menu', {screen: 'Settings'})}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  picker: {gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md},
});
