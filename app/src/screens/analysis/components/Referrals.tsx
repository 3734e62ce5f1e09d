import {
  holdsEveryArea,
  bodyOf,
  findOrRefuse,
  mayEditAssessment,
  specialResultChange,
  specialTestOfCode,
  trainsClient,
  type Bundle,
  type Change,
  type ReviewedFinding,
} from '@plumbline/core';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useSave} from '../../../hooks/clients';
import {useMe} from '../../../hooks/me';
import {useNavigate} from '../../../navigation/useNavigate';
import {TONES} from '../../../themes/tones';
import {ReferralQuestion} from '../../special/components/ReferralQuestion';
import {FindingRow, type FindingPlace} from './FindingRow';

function WayOut({
  bundle,
  finding,
  isQuestion,
}: {
  bundle: Bundle;
  finding: ReviewedFinding;
  isQuestion: boolean;
}): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const save = useSave();
  const {profile} = useMe();
  const {client} = bundle;
  const {assessmentId} = finding;
  const assessment = findOrRefuse(bundle.assessments, assessmentId);
  const test = finding.source === 'rule' ? specialTestOfCode(finding.code) : undefined;
  if (!test || !trainsClient(profile, client)) return null;

  if (isQuestion && test.question) {
    const {specialTests} = bodyOf(bundle, assessmentId);
    // An answer is a changed result, which would otherwise turn a sent assessment back into a draft.
    const again: Change[] =
      assessment.status === 'draft' ? [] : [{op: 'analyse', assessmentId, measurements: []}];
    return (
      <ReferralQuestion
        question={test.question}
        answer={null}
        onAnswer={refers =>
          save(
            client.id,
            specialResultChange(assessmentId, specialTests, test, finding.side, {refers}),
            ...again,
          )
        }
      />
    );
  }
  return (
    <Button
      variant="tinted"
      icon={ShieldCheck}
      label={t('clearance.record')}
      onPress={() =>
        navigation.navigate('Clearance', {clientId: client.id, assessmentId, findingId: finding.id})
      }
    />
  );
}

/** A card for each finding that keeps a region's exercises waiting. */
export function Referrals({
  findings,
  ...place
}: FindingPlace & {findings: ReviewedFinding[]}): ReactNode {
  const {t} = useTranslation('analysis');
  const {profile} = useMe();
  const {client, assessments} = place.bundle;
  return findings.map(finding => {
    const isUnanswered = finding.hold === 'unanswered';
    // Only the assessment's author can answer. For anyone else the way out is clearance.
    const isQuestion =
      isUnanswered &&
      mayEditAssessment(profile, client, findOrRefuse(assessments, finding.assessmentId));
    const tone = isUnanswered ? 'mild' : 'severe';
    const clearanceTitle = isUnanswered ? 'referral.needsClearance' : 'referral.title';
    return (
      <Card key={finding.id} className="overflow-hidden">
        <View className={`-mx-4 -mt-4 flex-row items-center gap-2 px-4 py-3 ${TONES[tone].ground}`}>
          <Icon shape={isQuestion ? CircleQuestionMark : TriangleAlert} colour={tone} />
          <Text role="heading" aria-level={2} variant="action" colour={tone} className="flex-1">
            {t(isQuestion ? 'referral.question' : clearanceTitle)}
          </Text>
          {finding.hold === 'same_day' && (
            <Text variant="label" colour={tone}>
              {t('referral.sameDay')}
            </Text>
          )}
        </View>
        <Rows>
          <FindingRow finding={finding} {...place} />
        </Rows>
        <Text variant="caption" colour={tone}>
          {t(isQuestion ? 'special:advice.unanswered' : 'referral.held', {
            context: holdsEveryArea(finding) ? 'all' : undefined,
            region: t(`common:regions.${finding.region}`),
          })}
        </Text>
        <WayOut bundle={place.bundle} finding={finding} isQuestion={isQuestion} />
      </Card>
    );
  });
}
