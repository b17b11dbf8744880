import {useEffect, useState} from 'react';
import {useDevice} from '../../../Hooks/useServices';
import {useSession} from '../../../Hooks/useSession';
import type {LocalFile} from '../../../Models/Device';

/**
 * Removes the files of all photos added to a form, once the form is left.
 * Those that it opened with have another owner, and after a lock a draft needs them.
 */
export function useTemporaryPhotos(photos: readonly LocalFile[]): void {
  const {files} = useDevice();
  const session = useSession();
  const [borrowed] = useState(() => new Set(photos.map(({uri}) => uri)));
  const [added] = useState(() => new Map<string, LocalFile>());

  useEffect(() => {
    for (const photo of photos) {
      if (!borrowed.has(photo.uri)) added.set(photo.uri, photo);
    }
  }, [added, borrowed, photos]);

  useEffect(
    () => () => {
      if (session.ended) return;
      // The system clears its temporary folder of whatever is missed here.
      void Promise.allSettled(
        Array.from(added.values(), photo => files.remove(photo)),
      );
    },
    [added, files, session],
  );
}
