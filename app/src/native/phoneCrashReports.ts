import type {Device} from './device';

// SEAM
export function phoneCrashReports(_dsn: string | undefined): Device['reportCrash'] {
  return () => undefined;
}
