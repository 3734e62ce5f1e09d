import type {AssessmentType, Finding, Measurement} from '@plumbline/core';
import {dynamicWording} from '../dynamic/wording';
import {fitnessWording} from '../fitness/wording';
import {postureWording} from '../posture/wording';
import {romWording} from '../rom/wording';
import {sidedName, specialFindingWords} from '../special/wording';
import type {AreaWording, FindingWords, MeasurementWords, Voice} from './areaWording';

export interface Wording {
  finding: (finding: Finding) => FindingWords;
  measurement: (type: AssessmentType, measurement: Measurement) => MeasurementWords;
}

/** By the first part of a finding's code, or of an assessment's type. */
function areaNamed(name: string): AreaWording {
  if (name.startsWith('fitness')) return fitnessWording;
  if (name.startsWith('posture')) return postureWording;
  return name.startsWith('dynamic') ? dynamicWording : romWording;
}

export function wordingFor(voice: Voice): Wording {
  const {t} = voice;
  return {
    finding: finding => {
      if (finding.source === 'trainer') {
        const place = sidedName(t(`common:regions.${finding.region}`), finding.side, t);
        return {title: finding.description, detail: place, reason: finding.description};
      }
      return finding.code.startsWith('special.')
        ? specialFindingWords(finding, voice)
        : areaNamed(finding.code).finding(finding, voice);
    },
    measurement: (type, measurement) => areaNamed(type).measurement(measurement, voice),
  };
}
