import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|switch|tab)$/;
const NAME_PATTERN = /\p{L}/u;

/** Returns each visible text that matches `pattern`, in screen order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => [element.props.children].flat().join(''));
}

function isControl({ type, props }) {
  return type === 'TextInput' || (type === 'View' && props.onClick);
}

/** Returns the role of each input or pressable that lacks a control's role or an accessible name. */
export function listUnnamedControls() {
  const namedControls = [
    ...screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name: NAME_PATTERN }),
    ...screen.queryAllByLabelText(NAME_PATTERN).filter(({ type }) => type === 'TextInput'),
  ];
  return screen.root
    .findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element) && !namedControls.includes(element))
    .map(({ props }) => props.role ?? props.accessibilityRole ?? 'no role');
}
