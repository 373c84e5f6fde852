import * as z from 'zod';

const label = z.string().min(1).max(200);

// Spelled out to a fixed depth, since several model servers cannot follow a schema that refers to itself.
const branch = (depth) =>
  depth === 0
    ? z.object({ label })
    : z.object({
        label,
        children: z
          .array(branch(depth - 1))
          .max(12)
          .default([]),
      });

export const mindMapTree = branch(3);

export const outlineSections = z
  .array(z.object({ heading: label, points: z.array(z.string().min(1).max(500)).max(12) }))
  .min(1)
  .max(12);

export const chartData = z
  .object({
    kind: z.enum(['bar', 'line']),
    title: label,
    labels: z.array(label).min(2).max(12),
    series: z
      .array(z.object({ name: label, values: z.array(z.number()).max(12) }))
      .min(1)
      .max(3),
  })
  .refine(({ labels, series }) => series.every(({ values }) => values.length === labels.length), {
    error: 'Each series needs one value for each label',
  });
