/** A photo of at most `MAX_PHOTO_EDGE` pixels on its long edge. */
export interface Photo {
  uri: string;
  /** The size of the upright image, in pixels. */
  width: number;
  height: number;
  blob: Blob;
}

export interface PickedPhoto {
  /** Rejects when this one file cannot be read. */
  load(): Promise<Photo>;
}

export interface PhotoServices {
  /** Resolves with no photos when the user cancels. Some pickers ignore `maxCount`. */
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
}
