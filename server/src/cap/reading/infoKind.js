// The action of a US National Weather Service event code, as in "/O.EXP.KSTO.TO.W.0001.…/".
const VTEC_ACTION_PATTERN = /\/[OTEX]\.([A-Z]{3})\./g;
const CLOSING_VTEC_ACTIONS = ['CAN', 'EXP'];
// Every report of an earthquake has the urgency Past, also one that only revises its magnitude.
const EARTHQUAKE_PATTERN = /earthquake|sismo|terremoto/i;

/**
 * Returns what an info does to the warning in its area: 'update' starts or continues it, 'allClear'
 * says that the hazard is over, and 'cancel' withdraws it without saying so.
 */
export function getInfoKind({ msgType, event, responseTypes, urgency, certainty, vtec }) {
  const actions = Array.from(vtec.matchAll(VTEC_ACTION_PATTERN), ([, action]) => action);
  // A watch that is upgraded to a warning is withdrawn, but its hazard has grown.
  if (actions.includes('UPG')) {
    return 'update';
  }
  const isClosedByVtec =
    actions.length > 0 && actions.every((action) => CLOSING_VTEC_ACTIONS.includes(action));
  if (isClosedByVtec || responseTypes.includes('AllClear')) {
    return 'allClear';
  }
  if (msgType === 'Cancel') {
    return urgency === 'Past' && certainty !== 'Unlikely' ? 'allClear' : 'cancel';
  }
  const isOver = msgType === 'Update' && urgency === 'Past' && !EARTHQUAKE_PATTERN.test(event);
  return isOver ? 'allClear' : 'update';
}
