import { LocationPage } from './LocationPage.jsx';
import { LOCATION_TEXT } from './locationText.js';
import { renderPage } from '../ui/page/renderPage.jsx';

renderPage(<LocationPage />, LOCATION_TEXT);
