import type {Center} from '@sanh/common/directory/models';
import type {UserClient} from '../../Models/ApiClient';
import type {Device, LocalFile} from '../../Models/Device';

export function planUrlsOf(centers: Center[]): string[] {
  return centers.flatMap(({floors}) =>
    floors.flatMap(floor => floor.planImageUrl ?? []),
  );
}

/** Plan images on the phone. A new image has a new address, so none goes stale. */
export class KeptPlans {
  private readonly downloads = new Map<string, Promise<LocalFile>>();

  constructor(
    private readonly device: Pick<Device, 'storage' | 'files'>,
    private readonly root: string,
  ) {}

  /** Nothing when the image is not kept and no one is signed in to fetch it. */
  async get(url: string, client?: UserClient): Promise<LocalFile | undefined> {
    const kept = await this.kept(this.root + url);
    if (kept || !client) return kept;

    const download =
      this.downloads.get(url) ??
      this.download(url, client).finally(() => this.downloads.delete(url));
    this.downloads.set(url, download);
    return download;
  }

  async removeAllBut(urls: string[]): Promise<void> {
    const {storage, files} = this.device;
    const wanted = new Set(urls.map(url => this.root + url));
    for (const key of await storage.keys()) {
      if (!key.startsWith(this.root) || wanted.has(key)) continue;
      const file = await this.kept(key);
      await storage.remove(key);
      if (file) await files.remove(file);
    }
  }

  private async kept(key: string): Promise<LocalFile | undefined> {
    const saved = await this.device.storage.get(key);
    return saved ? (JSON.parse(saved) as LocalFile) : undefined;
  }

  private async download(url: string, client: UserClient): Promise<LocalFile> {
    const temporary = await client.download(url);
    // On a full disk the image is still shown, and fetched again next time.
    return this.keep(url, temporary).catch(() => temporary);
  }

  private async keep(url: string, temporary: LocalFile): Promise<LocalFile> {
    const {storage, files} = this.device;
    const kept = await files.keep(temporary);
    try {
      await storage.set(this.root + url, JSON.stringify(kept));
    } catch (error) {
      await files.remove(kept);
      throw error;
    }
    await files.remove(temporary);
    return kept;
  }
}
