import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../app/App';
import { createDeviceServices } from '../src/device/createDeviceServices';
import type { Services } from '../src/services/services';
import { addPreviewStyles } from './preview/addPreviewStyles';
import { createPreviewServices } from './preview/createPreviewServices';

function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') {
  addPreviewStyles();
  void createPreviewServices().then(registerApp);
} else {
  registerApp(createDeviceServices());
}
