import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's modules read CanvasKit as they load, so the app is imported after it.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
await import('./mount');
