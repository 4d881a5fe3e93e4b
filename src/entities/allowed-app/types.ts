import * as v from '@badrap/valita';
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
  className: v.string().nullable(),
});

export type AllowedApp = v.Infer<typeof allowedAppSchema>;
export type AppReference = Pick<AllowedApp, 'packageName' | 'label'>;
/** An app, or one screen of it, that may open but has no tile. */
export type Allowance = v.Infer<typeof allowanceSchema>;

export function getAllowanceKey({ packageName, className }: Omit<Allowance, 'label'>): string {
  return className === null ? packageName : `${packageName}/${className}`;
}

export const allowListSchema = v.object({
  apps: v.array(allowedAppSchema).map(apps => removeDuplicates(apps, app => app.packageName)),
  allowances: v
    .array(allowanceSchema)
    .map(allowances => removeDuplicates(allowances, getAllowanceKey)),
});

export type AllowList = v.Infer<typeof allowListSchema>;
