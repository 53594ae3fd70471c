import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { storeImage } from './imageFiles';

async function pickImage(services: FakeServices): Promise<string> {
  services.imagePicker.chooseImage({ width: 4000, height: 2000, hasTransparency: false });
  const result = await services.imagePicker.pickImage('library');
  return result.status === 'picked' ? result.uri : '';
}

describe('storeImage', () => {
  it('stores the resized image in the directory of the world', async () => {
    const services = createFakeServices();

    const image = await storeImage(services, 'world-1', await pickImage(services), 2048);

    expect(image).toEqual({ imagePath: 'images/world-1/id-1.jpg', width: 2048, height: 1024 });
    expect(services.documentFiles.listPaths()).toEqual([image.imagePath]);
  });

  it('releases the encoded file when the copy fails', async () => {
    const services = createFakeServices();
    const sourceUri = await pickImage(services);
    const expectedPaths = services.temporaryFiles.listPaths();
    services.documentFiles.rejectWrites();

    await expect(storeImage(services, 'world-1', sourceUri, 2048)).rejects.toThrow('ENOSPC');

    expect(services.temporaryFiles.listPaths()).toEqual(expectedPaths);
  });
});
