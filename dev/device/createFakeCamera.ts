import { getFieldNames } from '@afterdial/contracts';
import { omit } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import type { CardImages } from '../../src/services/CardImages';
import type { TextRecognizer } from '../../src/services/TextRecognizer';
import type { FakePermissions } from './createFakePermissions';
import { createPersistedStore } from './createPersistedStore';
import type { FakeStorage } from './FakeStorage';
import {
  buildSamplePhotoUri,
  listSampleLines,
  SAMPLE_CARDS,
  type SampleCardName,
} from './sampleCards';

// The sample photos are SVG, which the server refuses, so each is uploaded as this one-pixel PNG.
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQMAAAAl21bKAAAAA1BMVEX39OtQ+UfGAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==';

interface FakeCameraState {
  /** The card in front of the camera. */
  cardName: SampleCardName;
  photoUrisByImagePath: Record<string, string>;
}

export interface FakeCamera {
  store: StoreApi<FakeCameraState>;
  capturePhoto: () => Promise<string>;
}

/** Returns the camera with the two services that handle its photos. A photo's path is its data URI. */
export function createFakeCamera(
  storage: FakeStorage,
  permissions: FakePermissions,
): {
  camera: FakeCamera;
  cardImages: CardImages;
  textRecognizer: TextRecognizer;
} {
  const store = createPersistedStore<FakeCameraState>(storage, 'camera', {
    cardName: 'Amara Lindqvist',
    photoUrisByImagePath: {},
  });
  const getPhotoUris = (): Record<string, string> =>
    store.getState().photoUrisByImagePath;

  return {
    camera: {
      store,
      async capturePhoto() {
        permissions.assertGranted('camera');
        return buildSamplePhotoUri(store.getState().cardName);
      },
    },
    cardImages: {
      storePhoto: async (photoPath, imagePath) =>
        store.setState({
          photoUrisByImagePath: { ...getPhotoUris(), [imagePath]: photoPath },
        }),
      listImagePaths: async () => Object.keys(getPhotoUris()),
      deleteImage: async imagePath =>
        store.setState({
          photoUrisByImagePath: omit(getPhotoUris(), [imagePath]),
        }),
      getImageUri: imagePath => getPhotoUris()[imagePath] ?? '',
      getUploadFile: () =>
        new Blob(
          [
            Uint8Array.from(atob(PNG_BASE64), character =>
              character.charCodeAt(0),
            ),
          ],
          { type: 'image/png' },
        ),
    },
    textRecognizer: {
      recognizeLines: async imageUri =>
        getFieldNames(SAMPLE_CARDS)
          .filter(cardName => buildSamplePhotoUri(cardName) === imageUri)
          .flatMap(listSampleLines),
    },
  };
}
