import { addIdField, parsePathId } from './requests.js';
import { sendCreation } from './responses.js';

/** Registers POST `path`, and PUT, PATCH and DELETE `path`/:id, on a record editor. */
export function registerEditorRoutes(app, { path, options = {}, schema, editor }) {
  const creationSchema = addIdField(schema);
  const changeSchemas = { PUT: schema, PATCH: schema.partial() };

  app.post(path, options, async ({ staffUser, body }, reply) =>
    sendCreation(reply, await editor.createRecord(staffUser, creationSchema.parse(body)))
  );

  app.route({
    ...options,
    method: Object.keys(changeSchemas),
    url: `${path}/:id`,
    handler(request) {
      const changes = changeSchemas[request.method].parse(request.body);
      return editor.updateRecord(request.staffUser, parsePathId(request), changes);
    },
  });

  app.delete(`${path}/:id`, options, async (request, reply) => {
    await editor.deleteRecord(request.staffUser, parsePathId(request));
    return reply.code(204).send();
  });
}
