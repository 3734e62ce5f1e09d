import {z} from 'zod';
import {
  assessmentStatusSchema,
  bodyOf,
  idSchema,
  programItemSchema,
  ruleFindingSchema,
  type Bundle,
} from '../records';
import {findOrRefuse} from './lists';

/** The answer to every write. A phone takes nothing else for an acknowledgement. */
export const writtenSchema = z.object({id: idSchema, clientId: idSchema});

export const analysedSchema = writtenSchema.extend({
  status: assessmentStatusSchema,
  findings: z.array(ruleFindingSchema),
  suggestion: z.array(programItemSchema),
});

export function analysedViewOf(
  bundle: Bundle,
  assessmentId: string,
): z.infer<typeof analysedSchema> {
  const {id, clientId, status} = findOrRefuse(bundle.assessments, assessmentId);
  return {
    id,
    clientId,
    status,
    findings: bodyOf(bundle, id).ruleFindings,
    suggestion: bundle.suggestion,
  };
}
