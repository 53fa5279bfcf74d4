import { documentPicker } from '@react-native-documents/picker';
import fs from 'fs';
import { photoLibrary } from 'react-native-image-picker';
import { files } from '../../src/device/files';
import { absolutePath } from '../../src/device/phone/disk';
import { pickers } from '../../src/device/pickers';
import { freshPhone, quit } from '../support/handset';
import { appFiles, disk } from '../support/phone/disk';
import { phone, PLATFORMS } from '../support/phone/phone';
import { userFile } from '../support/phone/userFiles';
import { makeJpeg, sha256 } from '../support/sampleBytes';

const bytes = makeJpeg();

describe.each(PLATFORMS)('pickers on %s', platform => {
  beforeEach(async () => {
    freshPhone({ platform });
    await files.prepare();
  });

  describe.each([
    ['pickDocument', documentPicker],
    ['pickPhoto', photoLibrary],
  ])('%s', (method, user) => {
    test('cancelling gives null', async () => {
      expect(await pickers[method]()).toBeNull();
    });

    test('a failure rejects', async () => {
      user.fail('others');
      await expect(pickers[method]()).rejects.toBeDefined();
    });

    test.each(['scan.jpg', "Police d'assurance 100% #1?.jpg", '保险.jpg'])(
      '%s is copied natively, and only that copy and the original stay',
      async name => {
        const original = userFile({ bytes });
        user.choose({ name, path: original });
        const picked = await pickers[method]();
        await picked.copyTo('staging/in');
        await picked.dispose();

        expect(picked.size).toBe(bytes.length);
        expect(await files.sha256('staging/in')).toBe(sha256(bytes));
        expect(disk.bytesThroughJs).toBe(0);
        expect(appFiles()).toEqual([expect.stringMatching(/staging\/in$/)]);
        expect(fs.readFileSync(original)).toEqual(bytes);
      },
    );

    test('a full disk rejects the copy and leaves nothing', async () => {
      user.choose({ name: 'scan.jpg', bytes });
      disk.free = 10;
      const picked = await pickers[method]();
      await expect(picked.copyTo('staging/in')).rejects.toThrow();
      await picked.dispose();
      expect(appFiles()).toEqual([]);
    });

    test('the next start removes what a kill left, and nothing else', async () => {
      fs.writeFileSync(`${phone.folder('temporary')}/other-library.tmp`, 'x');
      fs.writeFileSync(absolutePath('documents/kept.pdf'), 'x');
      const before = appFiles();
      user.choose({ name: 'scan.jpg', bytes });
      await pickers[method]();
      quit();
      await files.prepare();
      expect(appFiles()).toEqual(before);
    });
  });

  test('the file picker is asked for any file in terms that it knows', async () => {
    await pickers.pickDocument();
    expect(documentPicker.requests[0].type).toEqual(
      platform === 'ios' ? ['public.item'] : ['*/*'],
    );
  });

  test("a photo's name is the user's own or none", async () => {
    photoLibrary.choose({ name: 'IMG_1.jpg', bytes });
    const { name } = await pickers.pickPhoto();
    expect(name).toBe(platform === 'ios' ? null : 'IMG_1.jpg');
  });

  test('a second tap while the file picker opens is ignored', async () => {
    documentPicker.choose({ name: 'a.jpg', bytes, type: 'image/jpeg' });
    expect(
      await Promise.all([pickers.pickDocument(), pickers.pickDocument()]),
    ).toMatchObject([{ name: 'a.jpg', declaredType: 'image/jpeg' }, null]);
  });
});
