import type {StoredFile} from '@sanh/common/files/endpoints';
import {useDevice} from '../../../Hooks/useServices';
import {useUploadMutation} from '../../../Services/fileService';

interface PdfUpload {
  /** Null when the user backs out of the picker. Rejects when the file is refused. */
  pickAndUpload: () => Promise<StoredFile | null>;
  uploading: boolean;
}

export function usePdfUpload(): PdfUpload {
  const device = useDevice();
  const [upload, {isLoading}] = useUploadMutation();
  return {
    uploading: isLoading,
    async pickAndUpload() {
      const file = await device.files.pick('pdf');
      if (!file) return null;
      try {
        return await upload({kind: 'pdf', file}).unwrap();
      } finally {
        await device.files.remove(file);
      }
    },
  };
}
