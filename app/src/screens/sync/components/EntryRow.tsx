import {useState, type ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {sheetQuestion} from '../../../components/SheetQuestion';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {showFailure} from '../../../components/toast';
import {useMe} from '../../../hooks/me';
import {useVoice} from '../../../hooks/useVoice';
import {useSession} from '../../../session/contexts';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {entryWords} from '../entryWords';

/** One unsent write. It opens to show what was entered and, if it is in trouble, Retry and Discard. */
export function EntryRow({entry, stuck}: {entry: OutboxEntry; stuck: boolean}): ReactNode {
  const voice = useVoice();
  const {t, format} = voice;
  const {engine} = useSession();
  const [showing, setShowing] = useState<'details' | 'question' | null>(null);
  const {action, lines} = entryWords(entry, useMe(), voice);
  const {refusal, state, laneName, editedAt} = entry;
  const close = (): void => setShowing(null);

  const serverTrouble = stuck || state === 'failed' ? t('sync:serverTrouble') : undefined;
  const problem = refusal ? t(`common:refusals.${refusal.error}`) : serverTrouble;
  const canRetry = refusal?.error !== 'class_closed';

  return (
    <>
      <Row
        title={laneName}
        detail={
          <>
            {action}
            {problem && <Text variant="caption" colour="severe">{` · ${problem}`}</Text>}
          </>
        }
        onPress={() => setShowing('details')}
      />
      {showing === 'question' ? (
        <Sheet
          {...sheetQuestion({
            title: t('sync:discard.title'),
            message: t('sync:discard.message'),
            cancelLabel: t('common:cancel'),
            onCancel: () => setShowing('details'),
            action: {
              label: t('common:discard'),
              onPress: () => engine.discard(entry).catch(showFailure),
            },
          })}
        />
      ) : (
        showing && (
          <Sheet
            title={action}
            onClose={close}
            dock={
              problem && (
                <>
                  <Button
                    className="flex-1"
                    variant="danger"
                    label={t('common:discard')}
                    onPress={() => setShowing('question')}
                  />
                  {canRetry && (
                    <Button
                      className="flex-1"
                      label={t('common:retry')}
                      onPress={() => engine.retry(entry).then(close, showFailure)}
                    />
                  )}
                </>
              )
            }>
            <Text variant="caption">{`${laneName} · ${format.day(format.dayOf(editedAt))} ${format.time(editedAt)}`}</Text>
            <Notice tone="severe" text={problem} />
            {lines.map((line, index) => (
              <Text key={index} selectable>
                {line}
              </Text>
            ))}
          </Sheet>
        )
      )}
    </>
  );
}
