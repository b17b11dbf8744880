import {deliveryEndpoints} from '@sanh/common/api/deliveryEndpoints';
import {fileEndpoints} from '@sanh/common/files/endpoints';
import {routes, type Area} from './area';
import {
  deliveryJob,
  forgetOldDeliveries,
  getDelivery,
  resumeStalledDeliveries,
} from './delivery/deliveries';
import {downloadFile, type FileGuards} from './files/downloadFile';
import {deleteUnusedUploads} from './files/fileStore';
import {uploadFile} from './files/uploadFile';

export function platformArea(fileGuards: FileGuards): Area {
  return {
    routes: [
      ...routes(fileEndpoints, {
        upload: uploadFile,
        download: (ctx, {id}) => downloadFile(ctx, id, fileGuards),
      }),
      ...routes(deliveryEndpoints, {get: getDelivery}),
    ],
    jobs: [deliveryJob],
    daily: [resumeStalledDeliveries, forgetOldDeliveries, deleteUnusedUploads],
  };
}
