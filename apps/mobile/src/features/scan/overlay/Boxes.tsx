import { lazy, Suspense, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { ScanServices } from '../../../services/scan';
import { useServices } from '../../../services/useServices';
import type { BoxesProps } from './BoxesProps';
import { SvgBoxes } from './SvgBoxes';

const SkiaBoxes = lazy(async () => ({ default: (await import('./SkiaBoxes')).SkiaBoxes }));

let skiaAvailability: Promise<boolean> | undefined;

function loadSkiaOnce({ loadSkia }: ScanServices): Promise<boolean> {
  skiaAvailability ??= loadSkia();
  return skiaAvailability;
}

/** Draws with Skia, and with SVG while Skia loads or where it cannot run. */
export function Boxes({ boxes, ...sharedProps }: BoxesProps) {
  const services = useServices();
  const [isSkiaReady, setIsSkiaReady] = useState(false);
  useEffect(() => {
    void loadSkiaOnce(services).then(setIsSkiaReady);
  }, [services]);

  const svgBoxes = <SvgBoxes {...sharedProps} />;
  if (!isSkiaReady) return svgBoxes;
  return (
    <ErrorBoundary fallback={svgBoxes}>
      <Suspense fallback={svgBoxes}>
        <SkiaBoxes boxes={boxes} {...sharedProps} />
      </Suspense>
    </ErrorBoundary>
  );
}
