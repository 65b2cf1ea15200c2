import { campusIdSchema } from '@quadlight/common/schemas/fields.js';
import { TILE_MAX_ZOOM } from '@quadlight/common/tiles.js';
import * as z from 'zod';

import { createTileService } from './service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { sendWithEtag } from '../../infrastructure/http/responses.js';

const indexSchema = z.string().regex(/^\d+$/).transform(Number);

const tileSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine((tile) => tile.z <= TILE_MAX_ZOOM)
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

const manifestQuerySchema = z.object({ campus: campusIdSchema });

export function registerTileRoutes(app, context) {
  const tileService = createTileService(context);
  app.addHook('onClose', tileService.stop);

  app.get('/tiles/:z/:x/:y.png', PUBLIC, async ({ params, ip }, reply) => {
    const tile = requireRecord(tileSchema.safeParse(params).data, 'Tile');
    return sendWithEtag(reply, await tileService.loadTile(tile, ip));
  });

  app.get('/tiles/manifest', PUBLIC, async ({ query }, reply) => {
    const { campus } = manifestQuerySchema.parse(query);
    return sendWithEtag(reply, await tileService.loadManifest(campus));
  });
}
