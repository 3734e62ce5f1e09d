import {partition} from 'es-toolkit';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import type {IconShape} from '../../components/Icon';
import {useUnsentFiles} from '../../hooks/media';
import {useAwaitsFirstClients, useSyncStatus} from '../../hooks/sync';
import type {Tone} from '../../themes/tones';

const LOOKS = {
  refused: {icon: CloudAlert, tone: 'severe'},
  offline: {icon: CloudOff, tone: 'neutral'},
  waiting: {icon: CloudUpload, tone: 'accent'},
  server: {icon: CloudAlert, tone: 'moderate'},
  device: {icon: CloudAlert, tone: 'severe'},
  fetching: {icon: RefreshCw, tone: 'accent'},
  synced: {icon: CloudCheck, tone: 'good'},
} as const;

/** The one thing most worth saying about sync just now. */
export function useSyncHeadline(): {
  label: string;
  explanation: string;
  icon: IconShape;
  tone: Tone;
} {
  const {t} = useTranslation('sync');
  const [refusedFiles, waitingFiles] = partition(useUnsentFiles(), ({refusal}) => Boolean(refusal));
  const fetching = useAwaitsFirstClients();
  const {online, trouble, refusedWrites, waitingWrites} = useSyncStatus(
    ({online, trouble, outbox}) => ({
      online,
      trouble,
      refusedWrites: outbox.filter(({state}) => state === 'refused').length,
      waitingWrites: outbox.filter(({state}) => state !== 'refused').length,
    }),
  );
  const refused = refusedWrites + refusedFiles.length;
  const waiting = waitingWrites + waitingFiles.length;

  function situation(): keyof typeof LOOKS {
    if (refused > 0) return 'refused';
    if (!online) return 'offline';
    if (waiting > 0) return 'waiting';
    return trouble ?? (fetching ? 'fetching' : 'synced');
  }

  const name = situation();
  return {
    ...LOOKS[name],
    label: t(`headline.${name}`, {count: refused || waiting}),
    explanation: t(`explanation.${name}`),
  };
}
