/** A value that `FormData` sends as a file. React Native reads the file from `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** The app's private directory of business card photos. Each `imagePath` is relative to it. */
export interface CardImages {
  /** Moves the camera's temporary file into the directory. */
  storePhoto(photoPath: string, imagePath: string): Promise<void>;
  listImagePaths(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteImage(imagePath: string): Promise<void>;
  getImageUri(imagePath: string): string;
  getUploadFile(imagePath: string): UploadFile;
}
