import { lazy, Suspense, use } from 'react';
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

function PreferredBoxes(props: BoxesProps) {
  const isSkiaAvailable = use(loadSkiaOnce(useServices()));
  return isSkiaAvailable ? <SkiaBoxes {...props} /> : <SvgBoxes {...props} />;
}

/** Draws with Skia, and with SVG while Skia loads or where it cannot run. */
export function Boxes(props: BoxesProps) {
  const svgBoxes = <SvgBoxes {...props} />;
  return (
    <ErrorBoundary fallback={svgBoxes}>
      <Suspense fallback={svgBoxes}>
        <PreferredBoxes {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
