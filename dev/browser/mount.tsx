import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { FONT_FILES } from '../../src/theme/fontFiles';
import { PictureViewContext } from '../../src/ui/Drawing';
import { RasterPictureView } from './RasterPictureView';
import { createBrowserServices } from './services';
import { warmUpSkia } from './warmUpSkia';

await Promise.all(
  Object.entries(FONT_FILES).map(async ([family, url]) =>
    document.fonts.add(await new FontFace(family, `url("${url}")`).load()),
  ),
);

createRoot(document.getElementById('root')!).render(
  <PictureViewContext value={RasterPictureView}>
    <App services={createBrowserServices()} />
  </PictureViewContext>,
);

requestIdleCallback(warmUpSkia);
