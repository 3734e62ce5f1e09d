import {MAX_IMPORT_BYTES, Refusal, type ImportChoices, type ImportPlan} from '@plumbline/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  fetchExport,
  importClients,
  previewImport,
  type ExportSubject,
} from '../api/transfer/transferApi';
import {showFailure} from '../components/toast';
import {fileNameOf} from '../lib/fileNameOf';
import {newId} from '../lib/newId';
import {useDevice} from '../native/device';
import {useSession} from '../session/contexts';
import {FOLLOWS_WRITES} from '../session/queryCache';
import {useToday} from './me';

// Android names CSV in several ways, by the app that saved it.
const SHEET_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export interface SheetFile {
  id: string;
  name: string;
  bytes: Uint8Array;
}

/** Its result is null if the user cancels. */
export function usePickSheet(): UseMutationResult<SheetFile | null, Error, void> {
  const {pickDocument} = useDevice();
  return useMutation({
    gcTime: 0,
    mutationFn: async () => {
      const picked = await pickDocument(SHEET_TYPES);
      if (picked && picked.size > MAX_IMPORT_BYTES) throw new Refusal('too_large');
      return picked && {id: newId(), name: picked.name, bytes: await picked.read()};
    },
  });
}

/** The last plan stays on screen while a changed choice is being tried. */
export function useImportPlan(
  {id, bytes}: SheetFile,
  choices: ImportChoices,
): UseQueryResult<ImportPlan> {
  const {http} = useSession();
  return useQuery({
    queryKey: ['import', id, choices],
    queryFn: () => previewImport(http, bytes, choices),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportClients({
  bytes,
}: SheetFile): UseMutationResult<{added: number}, unknown, ImportChoices> {
  const {http, engine} = useSession();
  return useMutation({
    mutationFn: choices => importClients(http, bytes, choices),
    onError: showFailure,
    onSuccess: (_result, _choices, _, {client}) => {
      void engine.sync();
      void client.invalidateQueries({queryKey: [FOLLOWS_WRITES]});
    },
  });
}

/** Fetches an export and opens the share sheet. `title` opens the file's name. */
export function useExport(
  subject: ExportSubject,
  title: string,
): UseMutationResult<void, unknown, void> {
  const {http, engine} = useSession();
  const {shareFile} = useDevice();
  const {i18n} = useTranslation();
  const today = useToday();
  const [extension, mimeType] =
    'table' in subject ? ['csv', 'text/csv'] : ['zip', 'application/zip'];
  return useMutation({
    onError: showFailure,
    mutationFn: async () => {
      // So that what was just entered on this phone is in the file.
      await engine.sync();
      const bytes = await fetchExport(http, subject, i18n.language);
      await shareFile({name: fileNameOf([title, today], extension), mimeType, bytes});
    },
  });
}
