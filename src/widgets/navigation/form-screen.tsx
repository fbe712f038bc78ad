import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAction } from '../../data/hooks/use-action';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen, ScreenBody } from '../../ui/layout/screen';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { DiscardGuard, IsScreenGuardedContext } from './discard-guard';
import { useAppNavigation } from './use-app-navigation';
import { useCloseAfterSave } from './use-close-after-save';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The screen closes once this resolves. If it rejects, the form stays filled and says why. */
  onSave: (output: Output) => Promise<unknown>;
  /** Set while a field's value is still being computed. It shows beside Save, which is disabled meanwhile. */
  pendingMessage?: string;
  children: ReactNode;
}

/** A form with Cancel and Save that saves once and asks before discarding. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  pendingMessage,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { isSaved, markSaved } = useCloseAfterSave();
  const hasChanges = isDirty && !isSaved;
  const save = useAction(
    title,
    form.handleSubmit(async (output) => {
      await onSave(output);
      markSaved();
    }),
  );

  const footer = (
    <>
      <Notice isError message={save.error} />
      <Notice message={pendingMessage} />
      <Button label="Save" isDisabled={isSaved || pendingMessage !== undefined} onPress={save.run} />
    </>
  );
  return (
    <Screen>
      <HeaderBar
        title={title}
        left={<Button variant="plain" label="Cancel" onPress={() => navigation.goBack()} />}
      />
      <ScreenBody footer={footer}>
        <IsScreenGuardedContext value={hasChanges}>{children}</IsScreenGuardedContext>
      </ScreenBody>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
