import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {ScrollView} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {EmptyState} from '@components/molecules/EmptyState';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {getErrorMessage} from '@utils/describeError';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry(): void;
}

export const FailureScreen = ({
  title,
  message,
  error,
  onRetry,
}: FailureScreenProps) => (
  <ScrollView contentContainerStyle={useStyles().screen}>
    <EmptyState
      icon={faTriangleExclamation}
      tint="orange"
      title={title}
      message={message}
      action={{label: strings.common.retry, onPress: onRetry}}>
      <AppText variant="caption" color="textMuted" isCentered selectable>
        {getErrorMessage(error)}
      </AppText>
    </EmptyState>
  </ScrollView>
);

const useStyles = createStylesHook(colors => ({
  screen: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
