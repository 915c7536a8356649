import {nativeModules} from '../support/nativeModules';
import {pickDocument} from '@device/documentPicker';
import {files} from '@device/files';
import {pickImage} from '@device/imagePicker';
import {writeExternalFile} from '../support/fileSystemModule';

describe('pickDocument', () => {
  const {pick} = nativeModules.RNDocumentPicker;

  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'content://drive/1', name: 'Račun.pdf'}]);
  });

  it('returns a copy in the file storage, with the original name', async () => {
    writeExternalFile('drive/1', 'pdf');

    const document = await pickDocument('pdf');

    const [path] = await files.listFiles('cache/incoming');
    expect(document).toEqual({
      uri: await files.getUri(path),
      name: 'Račun.pdf',
    });
  });

  it('returns null on cancel', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickDocument('any')).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(pickDocument('any')).rejects.toEqual({code: 'NULL_PRESENTER'});
  });

  it('rejects when the picked file is unreadable', async () => {
    await expect(pickDocument('pdf')).rejects.toThrow('ENOENT');
  });
});

describe('pickImage', () => {
  const setResponse = response =>
    nativeModules.ImagePicker.launchImageLibrary.mockImplementation(
      (_options, callback) => callback(response),
    );

  it('returns the chosen image', async () => {
    setResponse({assets: [{uri: 'file:///a.jpg', fileName: 'a.jpg'}]});

    expect(await pickImage()).toEqual({uri: 'file:///a.jpg', name: 'a.jpg'});
  });

  it('returns null on cancel', async () => {
    setResponse({didCancel: true});

    expect(await pickImage()).toBeNull();
  });

  it.each([
    [{errorCode: 'permission'}, 'permission'],
    [
      {errorCode: 'others', errorMessage: 'Unsupported file'},
      'Unsupported file',
    ],
    [{assets: []}, 'no asset returned'],
  ])('rejects the response %j', async (response, expected) => {
    setResponse(response);

    await expect(pickImage()).rejects.toThrow(expected);
  });
});
