import { mdiHeadset, mdiShieldAccount } from '@mdi/js';

export const STAFF_ROLE_STYLES = {
  dispatcher: { label: 'Dispatcher', icon: mdiHeadset },
  admin: { label: 'Administrator', icon: mdiShieldAccount },
};
