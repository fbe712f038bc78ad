import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { pageFormSchema, type PageFormValues, type ValidPageForm } from '../../../domain/journal/page-form';

export type PageForm = UseFormReturn<PageFormValues, unknown, ValidPageForm>;

export function usePageForm(defaultValues: PageFormValues): PageForm {
  return useForm({ resolver: zodResolver(pageFormSchema), defaultValues });
}
