import { html } from 'htm/preact';
import MarkdownIt from 'markdown-it';

// markdown-it escapes raw HTML and refuses script URLs. The phone shows no image of a guide either.
const parser = new MarkdownIt().disable('image');

export function Markdown({ source }) {
  const content = { __html: parser.render(source) };
  return html`<div class="prose" dangerouslySetInnerHTML=${content}></div>`;
}
