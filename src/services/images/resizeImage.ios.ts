// The native resizer's podspec depends on RCT-Folly, which React Native's prebuilt iOS core no longer
// provides, so `pod install` fails with it. package.json excludes it from iOS autolinking.
export { resizeWithManipulator as resizeImage } from './resizeWithManipulator';
