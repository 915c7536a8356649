import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';

const text = strings.scan;

export const CameraUnavailable = ({
  isDenied,
  onRetry,
}: {
  isDenied: boolean;
  onRetry(): void;
}) => {
  const {services} = useRuntime();
  const {runAction} = useAction();
  return (
    <PageScroll>
      <EmptyState
        icon={faCamera}
        tint="violet"
        title={isDenied ? text.cameraDeniedTitle : text.cameraFailedTitle}
        message={isDenied ? text.cameraDenied : text.cameraFailed}
        action={
          isDenied ? undefined : {label: strings.common.retry, onPress: onRetry}
        }>
        <Button
          variant={isDenied ? 'primary' : 'secondary'}
          label={text.openSettings}
          onPress={() => runAction(services.openSystemSettings)}
        />
      </EmptyState>
    </PageScroll>
  );
};
