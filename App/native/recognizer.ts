import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { Recognizer } from '@app/device/Recognizer';

export const recognizer: Recognizer = {
  readText: async uri => (await TextRecognition.recognize(uri)).text,
};
