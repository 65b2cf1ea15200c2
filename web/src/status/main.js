import './status.css';

import { startPageRefresh } from '../ui/alerts/refreshPage.js';

startPageRefresh();
