const modules = Object.values(import.meta.glob('./{admin,account}/pages.js', { eager: true }));

export const { ADMIN_PAGES = [], ACCOUNT_PAGES = [] } = Object.assign({}, ...modules);
