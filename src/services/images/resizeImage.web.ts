export { resizeWithManipulator as resizeImage } from './resizeWithManipulator';
