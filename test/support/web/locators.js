// `scope` is a page or a locator. A button's or field's name is matched exactly.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getRows(scope, listName) {
  return scope.getByRole('list', { name: listName, exact: true }).getByRole('listitem');
}

export function getQueueRows(page) {
  return getRows(page, 'Needs attention');
}

export function getMessages(page) {
  return page.getByRole('log').getByRole('article');
}
