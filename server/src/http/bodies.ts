import type {IncomingMessage} from 'node:http';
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
  return {name: request.file.originalname, bytes: request.file.buffer};
}
