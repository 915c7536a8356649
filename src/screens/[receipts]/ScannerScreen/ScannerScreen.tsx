import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {useState} from 'react';
import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {ActionTiles} from '@components/molecules/ActionTiles';
import {Page} from '@components/templates/Page';
import {strings} from '@constants/languages';
import {useRuntime} from '@hooks/useRuntime';
import type {RootScreenProps} from '@interfaces/routes';
import {CameraUnavailable} from './partials/CameraUnavailable';
import {Viewfinder} from './partials/Viewfinder';
import {useCameraAccess} from './useCameraAccess';
import {useScanner} from './useScanner';

const text = strings.scan;

export const ScannerScreen = ({
  navigation,
  route: {params = {}},
}: RootScreenProps<'Scanner'>) => {
  const {CameraView} = useRuntime().services.views;
  const camera = useCameraAccess();
  const scanner = useScanner(params);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {isPhotoOnly = false} = params;
  const codeHint = scanner.hasOtherCode ? text.otherCodeHint : text.codeHint;
  return (
    <Page
      title={isPhotoOnly ? text.photoTitle : text.title}
      subtitle={isPhotoOnly ? text.photoSubtitle : text.subtitle}
      footer={
        isPhotoOnly ? (
          <Button
            variant="secondary"
            icon={faImage}
            label={text.importPicture}
            onPress={scanner.importPicture}
          />
        ) : (
          <>
            <ActionTiles
              actions={[
                {
                  title: text.importPicture,
                  icon: faImage,
                  tint: 'green',
                  onPress: scanner.importPicture,
                },
                {
                  title: text.importPdf,
                  icon: faFilePdf,
                  tint: 'orange',
                  onPress: scanner.importPdf,
                },
                {
                  title: text.pasteLink,
                  icon: faLink,
                  tint: 'blue',
                  onPress: () => navigation.navigate('PasteLink'),
                },
              ]}
            />
            <AppText variant="caption" color="textMuted" isCentered>
              {text.pdfPrivacy}
            </AppText>
          </>
        )
      }>
      {camera.status === 'denied' || camera.status === 'failed' ? (
        <CameraUnavailable
          isDenied={camera.status === 'denied'}
          onRetry={camera.requestCamera}
        />
      ) : (
        <Viewfinder
          hint={isPhotoOnly ? text.photoHint : codeHint}
          hasFrame={!isPhotoOnly}
          isTorchOn={isTorchOn}
          isDisabled={camera.status !== 'granted' || scanner.isBusy}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onTakePhoto={scanner.takePhoto}>
          {camera.status === 'granted' && (
            <CameraView
              ref={scanner.cameraRef}
              isActive={camera.isActive}
              isTorchOn={isTorchOn}
              onCodeScanned={scanner.handleCode}
              onError={camera.reportFailure}
            />
          )}
        </Viewfinder>
      )}
    </Page>
  );
};
