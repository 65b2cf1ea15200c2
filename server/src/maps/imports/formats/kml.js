import { kmlWithFolders } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { createFeatureTable } from './geoJson.js';
import { parseXml } from '../../../infrastructure/xml/parseXml.js';

const MAX_TAG_COUNT = 1_200_000;
const DESCRIPTION_MAX_LENGTH = 20_000;
const STYLE_PROPERTY_PATTERN = /^(styleUrl|open|(stroke|fill|icon)(-.*)?|label-.*)$/;

/** Keeps the prose of an HTML description, without scripts, styles and scripted links. */
function convertHtmlToText(html) {
  const text = html
    .slice(0, DESCRIPTION_MAX_LENGTH)
    .replace(/<(script|style|a(?=\s[^<>]*onclick))\b.*?<\/\1>/gis, '')
    .replace(/<(br|\/p|\/div|\/tr|\/li)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z!][^<>]*>/gi, ' ')
    .replaceAll('<', '&lt;');
  // The parser decodes entities. It reports a bare "&", which is valid in HTML.
  const parser = new DOMParser({ onError: () => {} });
  return parser.parseFromString(`<p>${text}</p>`, 'text/html').documentElement.textContent;
}

function cleanProperties({ description, ...properties }) {
  const entries = Object.entries(properties).filter(([key]) => !STYLE_PROPERTY_PATTERN.test(key));
  const html = description?.value ?? description;
  return { ...Object.fromEntries(entries), description: html && convertHtmlToText(String(html)) };
}

/** Google Earth accepts "lng, lat" with a space, where the converter would drop the vertex. */
function removeSpacesInTuples(document) {
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    element.textContent = element.textContent.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
}

/** Returns the features under `folder`, each with the names of its folders as the property `Folder`. */
function listFeatures(folder, parentNames = []) {
  const folderNames = [...parentNames, folder.meta?.name?.trim()].filter(Boolean);
  return folder.children.flatMap((child) =>
    child.type === 'folder'
      ? listFeatures(child, folderNames)
      : { ...child, properties: { Folder: folderNames.join(' / '), ...child.properties } }
  );
}

export function readKml(bytes, maxRecordCount) {
  const document = parseXml(bytes, { maxTagCount: MAX_TAG_COUNT });
  const { tagName } = document.documentElement;
  if (!['kml', 'Document', 'Folder'].includes(tagName)) {
    throw new Error(`its root element is <${tagName}> instead of <kml>`);
  }
  removeSpacesInTuples(document);
  const placemarks = listFeatures(kmlWithFolders(document))
    .filter((feature) => feature.properties['@geometry-type'] === undefined)
    .slice(0, maxRecordCount)
    .map(({ geometry, properties }) => ({ geometry, properties: cleanProperties(properties) }));
  if (placemarks.length === 0 && document.getElementsByTagName('NetworkLink').length > 0) {
    throw new Error(
      'it only links to an online map. In Google My Maps, export it again without "Keep data up to date"'
    );
  }
  return createFeatureTable(placemarks);
}
