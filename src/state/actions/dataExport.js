import { getDeviceApi } from './credentials.js';
import { showToast } from './feedback.js';
import { fetchDeviceExport } from '../../api/deviceData.js';
import { outboxAtom } from '../atoms/outbox.js';
import { getServices } from '../atoms/services.js';

const EXPORT_FILE_NAME = 'quadlight-data.json';

/** Opens the share sheet with a file of the server's records and of what has yet to reach it. */
export async function shareDataExport(store) {
  try {
    const serverData = await fetchDeviceExport(getDeviceApi(store));
    const content = { ...serverData, unsentRequests: store.get(outboxAtom) };
    await getServices(store).files.shareJsonFile(EXPORT_FILE_NAME, content);
  } catch (error) {
    showToast(store, [`errors.${error.code}`, 'settings.download.failed']);
  }
}
