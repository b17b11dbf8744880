import {bytesToHex} from '@noble/ciphers/utils.js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {LocalFile} from '../../Models/Device';
import {extensionOf} from './fileNames';
import {randomBytes} from './randomBytes';

const {fs} = BlobUtil;

/**
 * iOS moves an app's folder with each update, so a saved address starts from
 * `~`, which React Native's images and uploads expand by themselves.
 */
const DOCUMENTS_URI =
  Platform.OS === 'ios' ? '~/Documents' : fileUrlOf(fs.dirs.DocumentDir);

export function fileUrlOf(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function pathOf(uri: string): string {
  return uri.startsWith(DOCUMENTS_URI)
    ? fs.dirs.DocumentDir + uri.slice(DOCUMENTS_URI.length)
    : decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

export function uniqueName(): string {
  return bytesToHex(randomBytes(12));
}

export async function sizeOf(uri: string): Promise<number> {
  return (await fs.stat(pathOf(uri))).size;
}

/** Removes a file or a whole folder. One that is already gone is no error. */
export async function erase(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

export async function keep(file: LocalFile): Promise<LocalFile> {
  const uri = `${DOCUMENTS_URI}/${uniqueName()}${extensionOf(file.name)}`;
  await fs.cp(pathOf(file.uri), pathOf(uri));
  return {...file, uri};
}
