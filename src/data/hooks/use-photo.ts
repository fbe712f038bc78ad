import { useEffect, useState } from 'react';
import { filter, startWith, switchMap } from 'rxjs';
import { isTombstone, type Stored } from '../../domain/records/record';
import type { Photo } from '../../domain/records/schemas';
import { logError } from '../error-log';
import { useDatabase, useDeviceStore } from './app-context';

/** The JPEG of `photoId` in base64. Null until it has been read, or has arrived by sync. */
export function usePhoto(photoId: string | null): string | null {
  const { photos } = useDatabase();
  const deviceStore = useDeviceStore();
  const [photo, setPhoto] = useState<Stored<Photo>>();

  useEffect(() => {
    if (photoId === null) return;
    const subscription = photos.collection.eventBulks$
      .pipe(
        filter(({ events }) => events.some((event) => event.documentId === photoId)),
        startWith(null),
        switchMap(() => photos.readByIds([photoId])),
      )
      .subscribe({
        next: ([stored]) => setPhoto(stored),
        error: (error) => logError(deviceStore, 'Read photo', error),
      });
    return () => subscription.unsubscribe();
  }, [photos, deviceStore, photoId]);

  return photo?.id === photoId && !isTombstone(photo) ? photo.base64 : null;
}
