import {launchImageLibrary} from 'react-native-image-picker';
import type {FilePicker} from '@interfaces/files';

export const pickImage: FilePicker['pickImage'] = async () => {
  const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary(
    {
      mediaType: 'photo',
      // Converts HEIC to JPEG, so that a backup opens on either platform.
      assetRepresentationMode: 'compatible',
      // The height limit keeps a long receipt legible.
      maxWidth: 2400,
      maxHeight: 8000,
      quality: 0.8,
    },
  );
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(
      `Image picker failed: ${errorMessage ?? errorCode ?? 'no asset returned'}`,
    );
  }
  return {uri: asset.uri, name: asset.fileName ?? 'photo.jpg'};
};
