const password = 'quadlight-dev-password';

export const ADMIN_LOGIN = { email: 'admin@example.edu', password };
export const DISPATCHER_LOGIN = { email: 'dispatcher@example.edu', password };
