import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { connectHost } from './platform/host-link';

// Skia's modules read CanvasKit as they load, so the app is required only after it.
Promise.all([LoadSkiaWeb({ locateFile: (name) => `/${name}` }), connectHost()]).then(
  () => registerRootComponent(require('./App').default),
  (error) => (document.body.textContent = error.message),
);
