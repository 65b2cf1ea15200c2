import { listPlaceholders } from '@quadlight/common/placeholders.js';
import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';

import { expect, test } from '../../support/web/fixtures.js';

async function listTemplates(server) {
  return (await server.admin.get('/staff/alert-templates')).body;
}

function listTextPlaceholders({ title, body }) {
  return listPlaceholders(`${title} ${body}`).sort();
}

test('a new district has six unpublished guides with Spanish text', async ({ server }) => {
  const { body: guides } = await server.admin.get('/staff/guides');

  const expectedGuide = {
    isPublished: false,
    translations: { es: { title: expect.any(String), bodyMarkdown: expect.any(String) } },
  };
  expect(guides).toMatchObject(Array(6).fill(expectedGuide));
});

test('a new district has eight valid templates', async ({ server }) => {
  expect(alertTemplateSchema.array().parse(await listTemplates(server))).toHaveLength(8);
});

test('each template has the same placeholders in both languages', async ({ server }) => {
  const templates = await listTemplates(server);

  expect(templates.map(({ translations }) => listTextPlaceholders(translations.es))).toEqual(
    templates.map(listTextPlaceholders)
  );
});

test('the all-clear template has no placeholder', async ({ server }) => {
  const allClear = (await listTemplates(server)).find(({ kind }) => kind === 'allClear');

  expect(listTextPlaceholders(allClear)).toEqual([]);
});
