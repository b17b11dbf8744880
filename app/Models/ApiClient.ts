import type {Endpoint, InputOf, OutputOf} from '@sanh/common/api/endpoint';
import type {FileKind, StoredFile} from '@sanh/common/files/endpoints';
import type {LocalFile} from './Device';

/** The server. Every method rejects with `CallFailed`. */
export interface ApiClient {
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    accessToken?: string,
  ): Promise<OutputOf<E>>;
  upload(
    kind: FileKind,
    file: LocalFile,
    accessToken: string,
  ): Promise<StoredFile>;
  /** Into a temporary file. */
  download(url: string, accessToken: string): Promise<LocalFile>;
}

/** The server as one signed-in user. Once that sign-in ends it refuses all calls. */
export interface UserClient {
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
  ): Promise<OutputOf<E>>;
  upload(kind: FileKind, file: LocalFile): Promise<StoredFile>;
  download(url: string): Promise<LocalFile>;
  /** Runs `attempt`, and once more with a renewed token if that one is refused. */
  withToken<Result>(
    attempt: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}
