import type {FileParts} from '@plumbline/app/src/native/files/parts';
import {PDF_FONT_FILES} from '@plumbline/app/src/reports/fontFiles';

/** Metro's: fetches the chunk behind an `import()` without running it. */
declare function __prefetchImport(module: string): void;

/** A phone has the PDF code and fonts from installation. A browser must get them while it is online. */
export function prefetchReports(readAsset: FileParts['readAsset']): void {
  __prefetchImport('@plumbline/app/src/reports');
  const fonts = Object.values(PDF_FONT_FILES).flatMap(family => Object.values(family));
  void Promise.allSettled(fonts.map(font => readAsset(font)));
}
