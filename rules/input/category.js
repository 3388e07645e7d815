import { z } from 'zod';
import { categoryIds, knownCategoryIds } from '../categories.js';

export const categoryId = z
  .string()
  .superRefine((id, check) => {
    if (knownCategoryIds.has(id)) return;
    check.addIssue({ code: 'invalid_value', values: [...knownCategoryIds] });
  })
  .meta({ enum: categoryIds });
