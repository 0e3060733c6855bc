import { useEffect, useRef, useState } from 'react';

import type { Photo } from '../../../domain/photo';
import { useOperationContext } from '../../../store/useOperationContext';
import { discardPhotoFiles } from '../operations/photoFiles';

export type DraftPhotoFiles = ReturnType<typeof useDraftPhotoFiles>;

/** Owns the files of imported photos until they are saved, and removes the rest at unmount. */
export function useDraftPhotoFiles() {
  const context = useOperationContext();
  const [photoIds] = useState(() => new Set<string>());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void discardPhotoFiles(context, [...photoIds]);
    };
  }, [context, photoIds]);

  /** Removes the files of every draft photo that is not in `photos`. */
  function retainPhotos(photos: readonly Photo[]): void {
    const removedIds = [...photoIds].filter(id => !photos.some(photo => photo.id === id));
    removedIds.forEach(id => photoIds.delete(id));
    void discardPhotoFiles(context, removedIds);
  }

  function addPhotos(photos: readonly Photo[]): void {
    photos.forEach(photo => photoIds.add(photo.id));
    // An import can finish after its editor has closed.
    if (!isMountedRef.current) retainPhotos([]);
  }

  /**
   * Runs `save`, which writes the rows of every draft photo. The files are released before it
   * starts, so that an unmount during the save cannot remove files that have rows.
   */
  async function commitPhotos<Result>(save: () => Promise<Result>): Promise<Result> {
    const releasedIds = [...photoIds];
    photoIds.clear();
    try {
      return await save();
    } catch (error) {
      releasedIds.forEach(id => photoIds.add(id));
      throw error;
    }
  }

  return { addPhotos, retainPhotos, commitPhotos };
}
