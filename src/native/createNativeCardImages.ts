import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { CardImages } from '../services/CardImages';

const DIRECTORY_PATH = `${DocumentDirectoryPath}/card-images`;

function getAbsolutePath(imagePath: string): string {
  return `${DIRECTORY_PATH}/${imagePath}`;
}

function getImageUri(imagePath: string): string {
  return `file://${getAbsolutePath(imagePath)}`;
}

export function createNativeCardImages(): CardImages {
  return {
    async storePhoto(photoPath, imagePath) {
      await mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
      await moveFile(photoPath, getAbsolutePath(imagePath));
    },
    listImagePaths: async () =>
      (await exists(DIRECTORY_PATH)) ? readdir(DIRECTORY_PATH) : [],
    async deleteImage(imagePath) {
      if (await exists(getAbsolutePath(imagePath))) {
        await unlink(getAbsolutePath(imagePath));
      }
    },
    getImageUri,
    getUploadFile: imagePath => ({
      uri: getImageUri(imagePath),
      name: imagePath,
      type: 'image/jpeg',
    }),
  };
}
