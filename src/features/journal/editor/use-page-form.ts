import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { dequal as isDeepEqual } from 'dequal/lite';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDeviceStore } from '../../../data/hooks/app-context';
import { pageFormSchema, type PageFormValues, type ValidPageForm } from '../../../domain/journal/page-form';
import { definePageDraft, saveDraft, type PageDraft } from './page-draft';

export type PageForm = UseFormReturn<PageFormValues, unknown, ValidPageForm>;

/** The editor's form, which stores a draft on every change. */
export function usePageForm({ base, values: initialValues }: PageDraft): {
  form: PageForm;
  isDraftSafe: boolean;
} {
  const deviceStore = useDeviceStore();
  const [isDraftSafe, setIsDraftSafe] = useState(true);
  const form: PageForm = useForm({ resolver: zodResolver(pageFormSchema), defaultValues: initialValues });

  useEffect(() => {
    let storedValues = initialValues;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isDeepEqual(values, storedValues)) return;
        storedValues = { ...values };
        setIsDraftSafe(saveDraft(deviceStore, { base, values: storedValues }));
      },
    });
  }, [form, deviceStore, base, initialValues]);

  // The flavors screen edits the draft, not the form.
  useFocusEffect(
    useCallback(() => {
      const draft = deviceStore.get(definePageDraft(base?.id));
      if (draft) form.setValue('flavors', draft.values.flavors);
    }, [form, deviceStore, base]),
  );

  return { form, isDraftSafe };
}
