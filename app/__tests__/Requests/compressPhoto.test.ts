import {compressPhoto} from '../../Services/compressPhoto';

const KB = 1024;

test.each([
  [400, '1600 px at 85'],
  [700, '1600 px at 55'],
  [2400, '1280 px at 25'],
])(
  'a photo of %d KB at its best becomes %s, and no other file is left',
  async (kilobytes, uri) => {
    const onDisk = new Set(['original']);
    const device = {
      photos: {
        async resize(_, side, quality) {
          const photo = {
            uri: `${side} px at ${quality}`,
            size: kilobytes * KB * (quality / 85) * (side / 1600) ** 2,
          };
          onDisk.add(photo.uri);
          return photo;
        },
      },
      files: {remove: async file => onDisk.delete(file.uri)},
    };

    expect(await compressPhoto(device, {uri: 'original'})).toMatchObject({uri});
    expect([...onDisk]).toEqual([uri]);
  },
);
