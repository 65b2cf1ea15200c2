import { parseAlertBody } from '@quadlight/common/alertBody.js';
import { listPlaceholders } from '@quadlight/common/placeholders.js';
import { alertTemplateSchema } from '@quadlight/common/schemas/alerts.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer();
const { body: templates } = await server.admin.get('/staff/alert-templates');

function listTextPlaceholders({ title, body }) {
  return listPlaceholders(`${title} ${body}`).sort();
}

test('a new district has six unpublished guides with Spanish text', async () => {
  const { body: guides } = await server.admin.get('/staff/guides');

  const summaries = guides.map(({ isPublished, translations: { es } }) => ({
    isPublished,
    hasSpanishText: Boolean(es.title && es.bodyMarkdown),
  }));
  assert.deepEqual(summaries, Array(6).fill({ isPublished: false, hasSpanishText: true }));
});

test('a new district has eight valid templates', () => {
  assert.equal(alertTemplateSchema.array().parse(templates).length, 8);
});

test('each template has the same placeholders in both languages', () => {
  assert.deepEqual(
    templates.map(({ translations }) => listTextPlaceholders(translations.es)),
    templates.map(listTextPlaceholders)
  );
});

for (const template of templates.filter(({ severity }) => severity === 'emergency')) {
  test(`the ${template.name} template has steps in both languages`, () => {
    const hasSteps = ({ body }) => parseAlertBody(body).some(({ type }) => type === 'steps');

    assert.ok([template, template.translations.es].every(hasSteps));
  });
}

test('the all-clear template has no placeholder', () => {
  const allClear = templates.find(({ kind }) => kind === 'allClear');

  assert.deepEqual(listTextPlaceholders(allClear), []);
});
