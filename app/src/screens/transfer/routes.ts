import type {ScreensOf} from '../../navigation/routes';
import {ExportDataScreen} from './ExportDataScreen';
import {ImportClientsScreen} from './ImportClientsScreen';

export type TransferRoutes = {ImportClients: undefined; ExportData: undefined};

export const transferScreens: ScreensOf<TransferRoutes> = {
  ImportClients: ImportClientsScreen,
  ExportData: ExportDataScreen,
};
