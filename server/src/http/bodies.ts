import type {IncomingMessage} from 'node:http';
import {unescape} from 'node:querystring';
import {promisify} from 'node:util';
import {byteLimits, inMegabytes} from '@sanh/common/rules/limits';
import express, {type Request, type Response} from 'express';
import multer, {MulterError} from 'multer';
import type {Upload} from '../platform/area';
import {ApiError, fieldError} from '../platform/errors';

export interface JsonBody {
  fields?: object;
  raw?: Buffer;
}

const PERCENT_ENCODED = /^(?:[\w.!~*'()-]|%[0-9A-F]{2})+$/;

const rawBodies = new WeakMap<IncomingMessage, Buffer>();

const parseJson = promisify(
  express.json({
    limit: byteLimits.json,
    verify: (request, _, raw) => rawBodies.set(request, raw),
  }),
);

export async function readJson(
  request: Request,
  response: Response,
): Promise<JsonBody> {
  await parseJson(request, response);
  return {
    fields: request.body as object | undefined,
    raw: rawBodies.get(request),
  };
}

/** React Native percent-encodes a file's name; other clients send it as it is. */
function decodeFileName(sent: string): string {
  return PERCENT_ENCODED.test(sent) ? unescape(sent) : sent;
}

export async function readUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Upload> {
  const parseForm = multer({
    defParamCharset: 'utf8',
    limits: {fileSize: maxBytes, files: 1, fields: 0},
  }).single('file');
  try {
    await promisify(parseForm)(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('file_too_large', {detail: inMegabytes(maxBytes)})
      : fieldError('file', 'invalid');
  }
  if (!request.file) throw fieldError('file', 'required');
  return {
    name: decodeFileName(request.file.originalname),
    bytes: request.file.buffer,
  };
}
