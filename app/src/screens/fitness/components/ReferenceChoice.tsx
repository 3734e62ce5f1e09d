import {NORM_SEXES, type Client} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Labelled} from '../../../components/Field';
import {Segmented} from '../../../components/Segmented';
import {useSave} from '../../../hooks/clients';

/** Which sex's tables grade a client whose own sex names neither. It is kept with the client. */
export function ReferenceChoice({client, label}: {client: Client; label: string}): ReactNode {
  const {t} = useTranslation('fitness');
  const save = useSave();
  const {id} = client;
  return (
    <Labelled label={label}>
      <Segmented
        label={label}
        value={client.referenceSex}
        options={NORM_SEXES.map(sex => ({value: sex, label: t(`reference.${sex}`)}))}
        onChange={referenceSex =>
          void save(id, {op: 'patch', resource: 'clients', id, fields: {referenceSex}})
        }
      />
    </Labelled>
  );
}
