import '../../support/nativeFormData';
import {uploadPhotoFile} from '../../../src/services/api/endpoints/media.api';
import {client} from '../../../src/services/api/generated/client.gen';

it('sends a file part that React Native reads from its uri', async () => {
  const adapter = jest.fn().mockResolvedValue({status: 201, data: {}});
  client.setConfig({adapter});

  await uploadPhotoFile(
    {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg'},
    {signal: new AbortController().signal, onProgress: jest.fn()},
  );

  const [[{data: formData}]] = adapter.mock.calls;
  expect(formData.getParts()).toMatchObject([
    {fieldName: 'file', uri: 'file:///photo.jpg', type: 'image/jpeg'},
  ]);
});
