import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {setUsageSharing} from '@actions/settings';
import {readUsageCounts} from '@actions/usage';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {QueryBoundary} from '@components/molecules/QueryBoundary';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {Notice} from '@components/molecules/Notice';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {USAGE_EVENT_NAMES} from '@domain/usage/usageEvents';
import {useAction} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';

const {usage} = strings.settings;

export const UsageDataScreen = () => {
  const runtime = useRuntime();
  const {runAction} = useAction();
  const isEnabled = useAppStore(({settings}) => settings.isUsageSharingEnabled);
  const countsQuery = useLiveQuery(
    useCallback(() => readUsageCounts(runtime), [runtime]),
  );
  return (
    <Page title={usage.title} subtitle={usage.subtitle}>
      <PageScroll>
        <RowGroup>
          <SwitchRow
            icon={faChartSimple}
            title={usage.share}
            subtitle={usage.shareHint}
            value={isEnabled}
            onChange={value => runAction(() => setUsageSharing(runtime, value))}
          />
        </RowGroup>
        <Notice message={usage.explanation} />
        <SectionTitle
          title={isEnabled ? usage.enabledTitle : usage.disabledTitle}
        />
        <QueryBoundary query={countsQuery}>
          {counts => (
            <>
              <Panel style={styles.table}>
                {USAGE_EVENT_NAMES.map(name => (
                  <View key={name} accessible style={styles.row}>
                    <AppText style={styles.label}>{usage.events[name]}</AppText>
                    <AppText
                      variant={counts[name] ? 'strong' : 'body'}
                      color={counts[name] ? 'text' : 'textMuted'}
                      isTabular>
                      {counts[name] ?? 0}
                    </AppText>
                  </View>
                ))}
              </Panel>
              <SectionTitle title={usage.messageTitle} />
              <Panel>
                <AppText color="textMuted" selectable>
                  {Object.keys(counts).length > 0
                    ? JSON.stringify({counts}, null, 2)
                    : usage.nothingToSend}
                </AppText>
              </Panel>
            </>
          )}
        </QueryBoundary>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  table: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.md},
  label: {flex: 1},
});
