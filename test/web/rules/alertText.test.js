import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { listAllClearTemplates } from '../../../web/src/console/alerts/followUps/followUpText.js';
import { getSeverityChanges } from '../../../web/src/console/alerts/severityChanges.js';
import { addDerivedValues } from '../../../web/src/console/alerts/text/derivedValues.js';
import {
  createBuildingValues,
  createTextValues,
  fillText,
  formatPlaceholders,
  hasPartialPlaceholder,
  listUnfilledPlaceholders,
  parsePlaceholders,
} from '../../../web/src/console/alerts/text/textValues.js';
import { expectFields, expectProperty } from '../../support/assertions.js';

const DIRECTORY = {
  campuses: [
    { id: 'north', name: 'North' },
    { id: 'south', name: 'South' },
  ],
  buildings: [
    { id: 'north-library', campusId: 'north', name: 'Library' },
    { id: 'south-library', campusId: 'south', name: 'Library' },
  ],
  guides: [],
};

function createValues(body, { campusIds = [], ...building } = {}) {
  const text = createTextValues({ title: 'Title', body });
  const audience = { mode: 'live', campusIds, allCampuses: campusIds.length === 0 };
  return addDerivedValues({ ...text, ...createBuildingValues(building), ...audience }, DIRECTORY);
}

describe('a placeholder’s default', () => {
  test('for {{campus}} is the building’s campus, also when all are alerted', () => {
    const values = createValues('{{building}}, {{campus}}', {
      buildingId: 'south-library',
      buildingName: 'Library',
    });

    assert.equal(fillText(values).body, 'Library, South');
  });

  test('for {{campus}} is missing when the building could be on several campuses', () => {
    const values = createValues('{{building}}, {{campus}}', { buildingName: 'Library' });

    assert.deepEqual(listUnfilledPlaceholders(values), ['campus']);
  });

  test('for {{place}} lists the chosen campuses', () => {
    const values = createValues('Closed: {{place}}', { campusIds: ['north', 'south'] });

    assert.equal(fillText(values).body, 'Closed: North and South');
  });

  test('for all campuses has its own Spanish', () => {
    assert.equal(createValues('{{place}}').placeholderDefaults.es.place, 'todos los campus');
  });
});

test('a typed name finds the building of the chosen campus', () => {
  const values = createValues('{{building}}', { campusIds: ['south'], buildingName: 'library ' });

  assert.equal(values.building.id, 'south-library');
});

test('parsePlaceholders reverses formatPlaceholders', () => {
  const names = ['building', 'cost in $&'];
  const parts = fc.constantFrom('{{building}}', '{{cost in $&}}', '[note]', '[', ']', ' ', '\n');

  expectProperty(
    fc.property(fc.string({ unit: parts }), (text) => {
      assert.equal(parsePlaceholders(formatPlaceholders(text, names), names), text);
    })
  );
});

test('a placeholder that has lost a bracket is detected', () => {
  assert.equal(hasPartialPlaceholder('Leave [building now.', ['building']), true);
});

test('lowering a raised severity restores the Clery category', () => {
  const values = { severity: 'warning', cleryCategory: 'timelyWarning' };
  const raisedValues = { severity: 'emergency', ...getSeverityChanges(values, 'emergency') };

  expectFields(getSeverityChanges(raisedValues, 'warning'), { cleryCategory: 'timelyWarning' });
});

describe('the default all-clear', () => {
  const text = { title: 'Title', body: 'The danger has passed.', translations: {} };
  const template = { ...text, kind: 'allClear', cleryCategory: 'emergencyNotification' };

  function getDefaultBody(alertFields) {
    return listAllClearTemplates({ ...text, ...alertFields }, [template])[0].body;
  }

  test('of a closure speaks of no danger', () => {
    const body = getDefaultBody({ mode: 'live', severity: 'warning', cleryCategory: 'general' });

    assert.doesNotMatch(body, /danger/);
  });

  test('of an emergency drill is that of an emergency', () => {
    const body = getDefaultBody({ mode: 'drill', severity: 'emergency', cleryCategory: 'test' });

    assert.equal(body, template.body);
  });
});
