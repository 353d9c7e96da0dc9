import { createNodeRuntime } from '@spinehound/server/vision/nodeModels';
import { createLiveFileScanner, createPhotoFileScanner } from './fileScanners';
import { runScanCommand } from './runScanCommand';

const runtime = createNodeRuntime(process.env.VISION_MODEL_DIRECTORY);

await runScanCommand((titles, isLive) =>
  isLive ? createLiveFileScanner(runtime, titles) : createPhotoFileScanner(runtime, titles),
);
