import { plainPhoto } from '../../testing/doubles/camera.js';
import { phone } from '../../testing/phone.js';
import { photoFiles } from './photoFiles';
import { share } from './share';

test('the share sheet is given the text, and each photo’s own bytes', async () => {
  const source = phone.files.addTemporary(await plainPhoto(300, 200));
  await photoFiles.keep(`file://${source}`, 'a.jpg');
  await share({ text: 'JOB-1\nIn the porch', fileNames: ['a.jpg'] });

  const bytes = phone.files.read(photoFiles.uriOf('a.jpg'));
  expect(phone.system.shared).toMatchObject([
    {
      message: 'JOB-1\nIn the porch',
      urls: [`data:image/jpeg;base64,${bytes.toString('base64')}`],
    },
  ]);
});
