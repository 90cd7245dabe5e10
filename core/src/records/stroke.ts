import { z } from 'zod';
import { CAPS } from '../caps';
import { colorField, coordinateField } from './fields';
import type { InProject } from './stamps';

export const strokeSchema = z.strictObject({
  points: z
    .array(z.unknown())
    .min(1)
    .max(CAPS.strokePoints)
    .pipe(z.array(z.tuple([coordinateField, coordinateField]))),
  /** Null is ink, which follows the theme. */
  color: colorField,
  width: z.number().positive().max(200).default(3),
});

export type StrokeFields = z.output<typeof strokeSchema>;
export type Stroke = StrokeFields & InProject;
