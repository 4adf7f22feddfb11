import { registerRootComponent } from 'expo';

import { createPreview } from './preview/create-preview';
import { getPreviewOptions } from './preview/preview-options';
import { PreviewRoot } from './preview/PreviewRoot';

const options = getPreviewOptions();
const preview = createPreview(options);
window.saltbushPreview = preview;

registerRootComponent(() => <PreviewRoot preview={preview} hasPanel={options.hasPanel} />);
