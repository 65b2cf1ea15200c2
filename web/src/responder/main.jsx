import './responder.css';

import { ResponderPage } from './ResponderPage.jsx';
import { ENGLISH_TEXT } from './locales/en.js';
import { SPANISH_TEXT } from './locales/es.js';
import { renderPage } from '../ui/page/renderPage.jsx';

const [, , token] = window.location.pathname.split('/');

renderPage(<ResponderPage token={token} />, { en: ENGLISH_TEXT, es: SPANISH_TEXT });
