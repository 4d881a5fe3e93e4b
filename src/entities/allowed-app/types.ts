import * as v from 'valibot';
import { nonNegativeIntegerSchema, removeDuplicates } from '../../shared/lib';

const allowedAppSchema = v.object({
  packageName: v.string(),
  label: v.string(),
  allowed: v.boolean(),
  position: nonNegativeIntegerSchema,
  addedAt: v.number(),
});

const allowanceSchema = v.object({
  packageName: v.string(),
  label: v.string(),
  /** One screen of the package, or null for all of them. */
  className: v.nullable(v.string()),
});

export type AllowedApp = v.InferOutput<typeof allowedAppSchema>;
export type AppReference = Pick<AllowedApp, 'packageName' | 'label'>;
/** An app, or one screen of it, that may open but has no tile. */
export type Allowance = v.InferOutput<typeof allowanceSchema>;

export function getAllowanceKey({ packageName, className }: Omit<Allowance, 'label'>): string {
  return className === null ? packageName : `${packageName}/${className}`;
}

export const allowListSchema = v.object({
  apps: v.pipe(
    v.array(allowedAppSchema),
    v.transform(apps => removeDuplicates(apps, app => app.packageName)),
  ),
  allowances: v.pipe(
    v.array(allowanceSchema),
    v.transform(allowances => removeDuplicates(allowances, getAllowanceKey)),
  ),
});

export type AllowList = v.InferOutput<typeof allowListSchema>;
