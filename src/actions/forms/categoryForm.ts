import {z} from 'zod';
import type {Category} from '@domain/ledger/category';
import {nameField} from './fields';
import type {FormSchemaFactory} from './formSchema';

export type CategoryFormValues = Omit<Category, 'id'>;

export const createCategorySchema: FormSchemaFactory<
  CategoryFormValues,
  CategoryFormValues
> = () =>
  z.object({
    name: nameField,
    type: z.enum(['income', 'expense']),
    icon: z.string(),
  });
