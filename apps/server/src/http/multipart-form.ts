import { MAX_IMPORT_BYTES } from '@campus/domain';
import type { FastifyRequest } from 'fastify';
import type * as v from 'valibot';
import { ApiError } from '../api-error.ts';

// An import is the largest file that a route accepts.
const MAX_FILE_BYTES = MAX_IMPORT_BYTES;
const LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fieldSize: 16 * 1024, fields: 8 };

export interface MultipartSchema {
  /** The schema of each text part. The value of an object or array schema is sent as JSON. */
  fields?: Record<string, v.GenericSchema>;
  /** The content type of each file part. */
  files: Record<string, string>;
}

declare module 'fastify' {
  interface FastifySchema {
    /** Describes a multipart body in the OpenAPI document. The handler reads and validates the parts. */
    multipart?: MultipartSchema;
  }
}

interface MultipartForm {
  fields: Map<string, string>;
  files: Map<string, Buffer>;
}

async function readParts(request: FastifyRequest): Promise<MultipartForm> {
  const form: MultipartForm = { fields: new Map(), files: new Map() };
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file') form.files.set(part.fieldname, await part.toBuffer());
    // The plugin has already parsed a field whose content type is application/json.
    else
      form.fields.set(
        part.fieldname,
        typeof part.value === 'string' ? part.value : JSON.stringify(part.value),
      );
  }
  return form;
}

/** Reads a multipart body with text fields and at most one file of 10 MB into memory. */
export async function readMultipartForm(request: FastifyRequest): Promise<MultipartForm> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  try {
    return await readParts(request);
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('payload_too_large', `file must be at most ${MAX_FILE_BYTES} bytes`);
    }
    throw new ApiError('invalid_request', `multipart body is malformed: ${String(error)}`);
  }
}

export function requireFile(form: MultipartForm, field: string): Buffer {
  const file = form.files.get(field);
  if (!file) throw new ApiError('invalid_request', `${field}: file part is missing`, { details: { field } });
  return file;
}
