export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Returns at most `maxCount` temporary file paths, which the caller removes, or none if the user
   * cancels. Rejects with an AppError: `cameraUnavailable`, `photoAccessDenied` or `photoUnreadable`.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
}

export interface ResizedPhoto {
  /** A temporary file, which the caller moves or removes. */
  path: string;
  width: number;
  height: number;
}

export interface PhotoResizer {
  /** Writes an upright JPEG without metadata, scaled down to `maxLongSide` pixels if larger. */
  resizePhoto(sourcePath: string, maxLongSide: number): Promise<ResizedPhoto>;
}
