import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App';
import { readSettings } from './src/config/settings';
import { MissingSettingsScreen } from './src/screens/common/MissingSettingsScreen';
import { resizeImage } from './src/services/images/resizeImage';

function ProductionApp(): ReactElement {
  const result = readSettings();
  return 'settings' in result
    ? createElement(App, { dependencies: { ...result.settings, resizeImage } })
    : createElement(MissingSettingsScreen, { names: result.missingNames });
}

registerRootComponent(ProductionApp);
