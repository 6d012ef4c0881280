import { screen } from '@testing-library/react-native/pure';

const BIDI_CONTROL_PATTERN = /[\u200E\u200F\u2066-\u2069]/g;

/** `node` and its descendants, without strings and without the screens that are not focused. */
function listElements(node) {
  if (typeof node === 'string' || node.props['aria-hidden']) return [];
  return [node, ...listDescendants(node)];
}

function listDescendants({ children }) {
  return (children ?? []).flatMap(listElements);
}

function listStrings({ children }) {
  return (children ?? []).filter((child) => typeof child === 'string');
}

function getText(node) {
  if (typeof node === 'string') return node.replace(BIDI_CONTROL_PATTERN, '');
  if (node.props['aria-hidden']) return '';
  const texts = (node.children ?? []).map(getText).filter(Boolean);
  return texts.join(node.type === 'Text' ? '' : '\n');
}

function getAccessibleName(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'] ?? getText(element);
}

function isControl({ type, props }) {
  return type === 'TextInput' || (props.accessible && props.onClick);
}

/** The text of the focused screen and its sheets, without bidi control characters. */
export function getVisibleText() {
  return getText(screen.toJSON());
}

export function describeScreen() {
  const root = screen.toJSON();
  const elements = listElements(root);
  const accessibleElements = elements.filter(({ props }) => props.accessible);
  return {
    text: getText(root),
    accessibleNames: accessibleElements.map(getAccessibleName),
    /** A phone renders a string only inside `Text`. */
    unwrappedStrings: elements.filter(({ type }) => type !== 'Text').flatMap(listStrings),
    /** VoiceOver cannot reach a control inside an `accessible` view. */
    unreachableControls: accessibleElements
      .flatMap(listDescendants)
      .filter(isControl)
      .map(getAccessibleName),
  };
}
