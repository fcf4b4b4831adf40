export interface PickedFile {
  /** A copy of the original bytes under `temporary/`; the caller moves or removes it. */
  path: string;
  /** The name that the user knows the file by. */
  name: string;
}

/** The pickers resolve with nothing if the user cancels. */
export interface PhotoLibrary {
  pickPhotos(): Promise<PickedFile[]>;
  pickPhoto(): Promise<PickedFile | null>;
  pickVideo(): Promise<PickedFile | null>;
  /** Copies the file into the library unchanged and returns the asset id. */
  saveImage(path: string): Promise<string>;
}
