import { disk } from '../../phone/disk';
import { step } from '../../phone/faults';
import { onNewPhone } from '../../phone/phone';

/** Outlives the app's process, like the file that the library keeps. */
export const storedValues = new Map();

onNewPhone(() => storedValues.clear());

export function createAsyncStorage(name) {
  return {
    getItem: key =>
      step(`getItem ${key}`, () => storedValues.get(`${name}/${key}`) ?? null),
    setItem: (key, value) =>
      step(`setItem ${key}`, () => {
        if (disk.free === 0) {
          throw new Error('database or disk is full');
        }
        storedValues.set(`${name}/${key}`, value);
      }),
    removeItem: key =>
      step(`removeItem ${key}`, () => {
        storedValues.delete(`${name}/${key}`);
      }),
  };
}

export default createAsyncStorage('legacy');
