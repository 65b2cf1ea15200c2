import { MAP_LAYERS } from '@quadlight/common/enums.js';
import { MAP_IMPORT_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import { campusIdSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { clearMapLayer, importMapFile, previewMapFile } from './service.js';
import { readMultipartForm } from '../../infrastructure/http/multipart.js';
import { parsePathId } from '../../infrastructure/http/requests.js';

/** Returns `text` itself if it is not JSON, for the schema to refuse. */
function parseJsonField(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const columnsSchema = z.partialRecord(
  z.enum(['name', 'notes', 'lat', 'lng', 'geometry']),
  z.string().min(1).nullable()
);

const filterSchema = z
  .union([
    z.literal('auto'),
    z.object({ column: z.string(), values: z.array(z.string()).max(100) }),
  ])
  .nullable();

const layerSchema = z.object({ layer: z.enum(MAP_LAYERS) });

const importSchema = layerSchema.extend({
  dryRun: z.stringbool().default(false),
  columns: z.preprocess(parseJsonField, columnsSchema).optional(),
  filter: z.preprocess(parseJsonField, filterSchema).optional(),
  file: z.object({ bytes: z.instanceof(Buffer) }),
});

export function registerMapImportRoutes(app, context) {
  app.post('/staff/campuses/:id/map-imports', async (request, reply) => {
    const form = await readMultipartForm(request, { maxFileSizeBytes: MAP_IMPORT_MAX_SIZE_BYTES });
    const { dryRun, file, ...options } = importSchema.parse({ ...form.fields, file: form.file });
    const campusId = parsePathId(request, campusIdSchema);
    const importRequest = { ...options, campusId, bytes: file.bytes };
    if (dryRun) {
      const previewJson = await previewMapFile(context, importRequest);
      return reply.type('application/json; charset=utf-8').send(previewJson);
    }
    return importMapFile(context, request.staffUser, importRequest);
  });

  app.delete('/staff/campuses/:id/map-layers/:layer', async (request, reply) => {
    const campusId = parsePathId(request, campusIdSchema);
    const { layer } = layerSchema.parse(request.params);
    await clearMapLayer(context, request.staffUser, { campusId, layer });
    return reply.code(204).send();
  });
}
