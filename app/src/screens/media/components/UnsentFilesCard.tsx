import {partition} from 'es-toolkit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {showFailure} from '../../../components/toast';
import {useUnsentFiles} from '../../../hooks/media';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../session/contexts';
import type {UnsentFile} from '../../../sync/media/unsentFile';
import {MediaViewer} from './MediaViewer';
import {Thumbnail} from './Thumbnail';

function RefusalControls({file}: {file: UnsentFile}): ReactNode {
  const {t} = useTranslation('media');
  const {media} = useSession();
  const confirm = useConfirm();

  async function dismiss(): Promise<void> {
    const question = {
      title: t('unsent.dismissTitle'),
      message: t('unsent.dismissMessage'),
      action: t('common:remove'),
    };
    if (await confirm({...question, destructive: true}))
      await media.dismiss(file).catch(showFailure);
  }

  return (
    <>
      <IconButton
        variant="link"
        icon={RefreshCw}
        label={t('unsent.retry')}
        onPress={() => media.retry(file).catch(showFailure)}
      />
      <IconButton variant="bare" icon={Trash} label={t('unsent.dismiss')} onPress={dismiss} />
    </>
  );
}

function FileRow({file}: {file: UnsentFile}): ReactNode {
  const {t} = useTranslation('media');
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const {id, kind, clientName, assessmentId, addedAt, refusal} = file;
  const viewable = {id, kind, storagePath: '', uploaded: false};
  const what = t(assessmentId ? `unsent.${kind}` : 'chart.title');
  const title = t('unsent.open', {kind: what, name: clientName});
  const reason =
    refusal && t(refusal.fields.file ? 'unsent.damaged' : `common:refusals.${refusal.error}`);

  return (
    <>
      <Row
        title={clientName}
        leading={
          <Thumbnail viewable={viewable} label={title} width={45} onPress={() => setOpen(true)} />
        }
        detail={
          <>
            {`${what} · ${format.day(format.dayOf(addedAt))} ${format.time(addedAt)}`}
            {reason && <Text variant="caption" colour="severe">{`\n${reason}`}</Text>}
          </>
        }
        controls={refusal && <RefusalControls file={file} />}
      />
      {isOpen && <MediaViewer title={title} viewable={viewable} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The files that only this phone has: refused ones, then waiting ones. Draws nothing without any. */
export function UnsentFilesCard(): ReactNode {
  const {t} = useTranslation('media');
  const [refused, waiting] = partition(useUnsentFiles(), ({refusal}) => refusal !== undefined);
  return Object.entries({refused, waiting})
    .filter(([, files]) => files.length > 0)
    .map(([group, files]) => (
      <Card key={group} title={t(`unsent.${group}`)}>
        {files === refused && <Text variant="caption">{t('unsent.refusedHint')}</Text>}
        <Rows>
          {files.map(file => (
            <FileRow key={file.id} file={file} />
          ))}
        </Rows>
      </Card>
    ));
}
