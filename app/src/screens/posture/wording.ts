import type {AreaWording} from '../analysis/areaWording';

// SEAM
export const postureWording: AreaWording = {
  finding: ({code, description}) => ({title: code, detail: description, reason: code}),
  measurement: ({key, value}) => ({
    name: key,
    value: String(value),
    change: String,
    inUserUnits: Number,
  }),
};
