export { PressableView as TapView } from './PressableView';
