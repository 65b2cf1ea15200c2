import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|switch|tab)$/;

/** Returns each visible text that matches `pattern`, in screen order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => [element.props.children].flat().join(''));
}

/** Returns the role of each pressable that lacks a control's role or an accessible name. */
export function listUnnamedControls() {
  const namedControls = screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name: /\p{L}/u });
  return screen.root
    .findAll(({ type, props }) => type === 'View' && props.onClick)
    .filter((element) => !isHiddenFromAccessibility(element) && !namedControls.includes(element))
    .map(({ props }) => props.role ?? props.accessibilityRole ?? 'no role');
}
