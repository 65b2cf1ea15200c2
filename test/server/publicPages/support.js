import { DOMParser } from '@xmldom/xmldom';

const UNRENDERED_TAGS = ['head', 'svg'];

function listVisibleTexts(node) {
  if (node.nodeType === node.TEXT_NODE) {
    return [node.data];
  }
  const isHidden = UNRENDERED_TAGS.includes(node.nodeName) || node.hasAttribute('hidden');
  return isHidden ? [] : Array.from(node.childNodes).flatMap(listVisibleTexts);
}

/** Resolves to the response, with the `text` that a browser without JavaScript shows. */
export async function fetchPage({ visitor }, path, headers) {
  const response = await visitor.get(path, headers);
  const { documentElement } = new DOMParser().parseFromString(response.body, 'text/html');
  return { ...response, text: listVisibleTexts(documentElement).join(' | ') };
}

export async function fetchPageText(server, path, headers) {
  return (await fetchPage(server, path, headers)).text;
}
