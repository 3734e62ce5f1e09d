import type {ScreensOf} from '../../navigation/routes';

export type TransferRoutes = {ImportClients: undefined; ExportData: undefined};

// SEAM
export const transferScreens: ScreensOf<TransferRoutes> = {
  ImportClients: () => null,
  ExportData: () => null,
};
