import {useState} from 'react';
import {useDevice} from '../../../Hooks/useServices';
import type {LocalFile, PhotoSource} from '../../../Models/Device';
import {compressPhoto} from '../../../Services/compressPhoto';

export interface PhotoPicker {
  /** Asks for the camera or the gallery. */
  open: () => void;
  close: () => void;
  pickFrom: (source: PhotoSource) => Promise<void>;
  step: 'closed' | 'asking' | 'working';
  problem?: `${PhotoSource}Denied` | 'failed';
}

/**
 * Gives up to `limit` compressed photos, as temporary files that are the
 * caller's to remove. `PhotoPrompts` draws its question and its problems.
 */
export function usePhotoPicker(
  limit: number,
  onPicked: (photos: LocalFile[]) => void,
): PhotoPicker {
  const device = useDevice();
  const [step, setStep] = useState<PhotoPicker['step']>('closed');
  const [problem, setProblem] = useState<PhotoPicker['problem']>();

  async function pick(source: PhotoSource): Promise<void> {
    const answer = await device.photos.pick(source, limit);
    if (answer.outcome === 'denied') setProblem(`${source}Denied`);
    if (answer.outcome !== 'granted') return;

    const photos: LocalFile[] = [];
    // In turn, since a decoded photo takes tens of megabytes.
    for (const original of answer.value) {
      await compressPhoto(device, original).then(
        photo => photos.push(photo),
        () => setProblem('failed'),
      );
    }
    if (photos.length > 0) onPicked(photos);
  }

  return {
    step,
    problem,
    open: () => setStep('asking'),
    close: () => setStep('closed'),
    async pickFrom(source) {
      setProblem(undefined);
      setStep('working');
      await pick(source).catch(() => setProblem('failed'));
      setStep('closed');
    },
  };
}
