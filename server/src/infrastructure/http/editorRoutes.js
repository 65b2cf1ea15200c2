import { addIdField, parsePathId } from './requests.js';
import { sendCreation } from './responses.js';
import { pickFields } from '../database/rows.js';

/** Registers POST `path`, and PUT, PATCH and DELETE `path`/:id, on a record editor. */
export function registerEditorRoutes(app, { path, options = {}, schema, editor }) {
  const creationSchema = addIdField(schema);
  const partialSchema = schema.partial();

  // A partial schema still fills in defaults, which would overwrite the stored values.
  function parseChanges({ method, body }) {
    return method === 'PUT'
      ? schema.parse(body)
      : pickFields(
          partialSchema.parse(body),
          Object.keys(schema.shape).filter((field) => field in body)
        );
  }

  app.post(path, options, async ({ staffUser, body }, reply) =>
    sendCreation(reply, await editor.createRecord(staffUser, creationSchema.parse(body)))
  );

  app.route({
    ...options,
    method: ['PUT', 'PATCH'],
    url: `${path}/:id`,
    handler(request) {
      const changes = parseChanges(request);
      return editor.updateRecord(request.staffUser, parsePathId(request), changes);
    },
  });

  app.delete(`${path}/:id`, options, async (request, reply) => {
    await editor.deleteRecord(request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}
