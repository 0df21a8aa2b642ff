// Native views with an implicit role.
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];
const HANDLER_NAMES = ['onClick', 'onPress', 'onAccessibilityAction'];

function isControl({ type, props }) {
  if (typeof type !== 'string') return false;
  return INPUT_TYPES.includes(type) || HANDLER_NAMES.some((name) => props[name]);
}

function hasRoleAndLabel({ type, props }) {
  const hasRole = INPUT_TYPES.includes(type) || props.role || props.accessibilityRole;
  return hasRole && (props['aria-label'] || props.accessibilityLabel);
}

function describeControl(control) {
  const texts = control.findAllByType('Text').flatMap((text) => text.children);
  return `${control.type}: ${texts.filter((text) => typeof text === 'string').join(' ')}`;
}

/** Describes each native view under root that handles input but lacks a role or a label. */
export function listUnlabelledControls(root) {
  return root.findAll((node) => isControl(node) && !hasRoleAndLabel(node)).map(describeControl);
}
