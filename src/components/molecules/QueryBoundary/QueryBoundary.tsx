import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {reloadOverview} from '@actions/commitWrite';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {useColors} from '@hooks/useColors';
import type {LiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';
import {EmptyState} from '../EmptyState';

interface QueryBoundaryProps<Data> {
  query: LiveQuery<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading and error states, and otherwise its data. */
export const QueryBoundary = <Data,>({
  query,
  children,
}: QueryBoundaryProps<Data>) => {
  const runtime = useRuntime();
  const colors = useColors();
  if (query.error) {
    return (
      <EmptyState
        icon={faTriangleExclamation}
        tint="orange"
        title={strings.errors.readFailedTitle}
        message={strings.errors.readFailed}
        action={{
          label: strings.common.retry,
          onPress: () => reloadOverview(runtime),
        }}
      />
    );
  }
  return query.data === undefined ? (
    <ActivityIndicator
      aria-label={strings.common.loading}
      color={colors.textMuted}
      style={styles.spinner}
    />
  ) : (
    children(query.data)
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: SPACING.xxl},
});
