// ListScreen, DateTimeField and FormTextField are imported by path, so that their libraries stay out
// of the web build's first chunk.
export * from './core';
export { Chip } from './Chip';
export { ChoiceCard, ChoiceTile } from './ChoiceCard';
export { DoubleTapGuard } from './DoubleTapGuard';
export { Field, SelectField } from './Field';
export { LoadingPlaceholder } from './LoadingPlaceholder';
export { ProgressBar } from './ProgressBar';
export { Progressive } from './Progressive';
export { Section } from './Section';
export { StatusFooter } from './StatusFooter';
export { Stepper } from './Stepper';
export { SwitchRow } from './SwitchRow';
export { TextField } from './TextField';
